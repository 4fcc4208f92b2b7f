export const figures = {
  'figure.days': '{value}거래일',
  'figure.heightPct': '높이 {value}%',
  'figure.touches': '선에 {value}번 닿음',
  'figure.lowsApartPct': '저점 차이 {value}%',
  'figure.highsApartPct': '고점 차이 {value}%',
  'figure.shouldersApartPct': '어깨 차이 {value}%',
  'figure.priorFallPct': '앞서 {value}% 하락',
  'figure.priorRisePct': '앞서 {value}% 상승',
} as const;
