export const shell = {
  'app.name': '넥라인',
  'app.tagline': '차트 패턴으로 찾는 코스피·코스닥',

  'tab.search': '조건검색',
  'tab.market': '시장',
  'tab.watchlist': '관심종목',
  'shell.lookUp': '종목 찾기',
  'shell.settings': '설정',
  'shell.ad': '광고',

  'common.ok': '확인',
  'common.cancel': '취소',
  'common.close': '닫기',
  'common.done': '완료',
  'common.save': '저장',
  'common.rename': '이름 바꾸기',
  'common.delete': '삭제',
  'common.back': '뒤로',
  'common.retry': '다시 시도',
  'common.loading': '불러오는 중…',
  'common.stocks': '{count}종목',

  'market.KOSPI': '코스피',
  'market.KOSDAQ': '코스닥',
  'stock.notTraded': '거래 없음',

  'sort.title': '정렬',
  'sort.cap_desc': '시가총액 큰 순',
  'sort.cap_asc': '시가총액 작은 순',
  'sort.chg_desc': '등락률 높은 순',
  'sort.chg_asc': '등락률 낮은 순',
  'sort.value_desc': '거래대금 많은 순',
  'sort.quality_desc': '패턴 품질 높은 순',
  'sort.recent': '최근 신호 순',

  'data.asOf': '{date} 종가 기준',
  'data.offline': '오프라인 – {date} 기준 데이터',
  'data.delayed': '데이터 지연 – {date} 종가 기준',
  'data.outdatedApp': '새 데이터를 보려면 앱을 업데이트하세요 – {date} 기준',
  'data.newer': '새 데이터가 있습니다',
  'data.refresh': '새로고침',
  'data.updated': '{date} 종가로 갱신했습니다',
  'data.current': '최신 데이터입니다',

  'gate.offline.title': '데이터를 불러오지 못했습니다',
  'gate.offline.message': '인터넷 연결을 확인해 주세요. 한 번 받아 두면 오프라인에서도 검색할 수 있습니다.',
  'gate.unpublished.title': '아직 게시된 데이터가 없습니다',
  'gate.unpublished.message': '종가 데이터는 매일 새벽에 올라옵니다. 잠시 후 다시 확인해 주세요.',
  'gate.outdatedApp.title': '앱을 업데이트해 주세요',
  'gate.outdatedApp.message':
    '이 버전은 최신 데이터를 읽을 수 없습니다. 업데이트해도 관심종목은 그대로 남습니다.',

  'name.blank': '이름을 입력해 주세요.',
  'name.tooLong': '이름은 {max}자까지 쓸 수 있습니다.',
  'name.taken': '이미 있는 이름입니다.',
  'name.notSaved': '저장하지 않았습니다. 이름을 확인해 주세요.',

  'storage.unreadable': '저장된 정보 일부를 읽지 못했습니다. 원본은 기기에 그대로 보관됩니다.',
  'storage.unsaved': '기기에 저장하지 못했습니다. 저장 공간을 확보한 뒤 다시 시도해 주세요.',

  'lost.title': '없는 화면입니다',
  'lost.home': '조건검색으로 가기',
} as const;
