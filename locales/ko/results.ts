export const results = {
  'results.title': '검색 결과',
  'results.new': '신규',
  'results.newCount': '신규 {count}',
  'results.quality': '품질 {value}',
  'results.traded': '거래대금 {value}',
  'results.empty': '이 날짜에는 조건에 맞는 종목이 없습니다',
  'results.edit': '조건 수정',
  'results.waysOut': '하나만 바꾸면',
  'results.noWayOut': '하나만 빼서는 결과가 나오지 않습니다. 조건을 둘 이상 줄여 보세요.',
  'results.drop': '‘{name}’ 빼기',
  'results.widen': '최근 {days}거래일로 넓히기',
} as const;
