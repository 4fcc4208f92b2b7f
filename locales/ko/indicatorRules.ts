const RSI =
  'RSI는 최근 {rsiDays}일의 오른 폭과 내린 폭을 비교해 0에서 100 사이로 나타낸 값입니다(와일더 방식).';
const MACD = 'MACD는 {fastDays}일 지수이동평균에서 {slowDays}일 지수이동평균을 뺀 값입니다.';
const SIGNAL_LINE = '시그널선은 MACD의 {signalDays}일 지수이동평균입니다.';
const BANDS =
  '볼린저 밴드는 {bandDays}일 이동평균의 위아래로 표준편차의 {deviations}배만큼 떨어진 두 선입니다.';
const DISPARITY = '이격도는 종가를 {averageDays}일 이동평균으로 나눈 뒤 100을 곱한 값입니다.';
const ONE_RUN = '여러 날 이어지면 하나의 신호로 봅니다.';
const FULL_YEAR =
  '상장한 지 52주가 안 됐거나 그동안 거래된 날이 {minTradedDays}일보다 적은 종목은 제외합니다.';
const AVERAGE = '이동평균선은 일정 기간의 종가 평균을 날마다 이은 선입니다.';

export const indicatorRules = {
  'rule.rsi_oversold': `${RSI}\n이 값이 {oversold}보다 낮으면 과매도 구간입니다.\n${ONE_RUN}`,
  'rule.rsi_overbought': `${RSI}\n이 값이 {overbought}보다 높으면 과매수 구간입니다.\n${ONE_RUN}`,
  'rule.rsi_bull_divergence':
    '주가의 저점은 낮아졌는데 RSI의 저점은 {minRsiGap}포인트 넘게 높아진 경우입니다.\n두 저점은 {minDays}~{maxDays}거래일 떨어져 있고, 그 사이에 반등이 있어야 합니다.\n두 번째 저점이 확인되는 1~2거래일 뒤에 신호가 나옵니다.',
  'rule.rsi_bear_divergence':
    '주가의 고점은 높아졌는데 RSI의 고점은 {minRsiGap}포인트 넘게 낮아진 경우입니다.\n두 고점은 {minDays}~{maxDays}거래일 떨어져 있고, 그 사이에 조정이 있어야 합니다.\n두 번째 고점이 확인되는 1~2거래일 뒤에 신호가 나옵니다.',

  'rule.macd_golden_cross': `${MACD}\n${SIGNAL_LINE}\nMACD가 시그널선을 아래에서 위로 넘어선 날 신호가 나옵니다.`,
  'rule.macd_dead_cross': `${MACD}\n${SIGNAL_LINE}\nMACD가 시그널선 위에서 아래로 내려간 날 신호가 나옵니다.`,
  'rule.macd_zero_cross': `${MACD}\n이 값이 음수에서 양수로 바뀐 날은 상승 신호, 양수에서 음수로 바뀐 날은 하락 신호입니다.`,

  'rule.bollinger_upper_break': `${BANDS}\n종가가 상단에 닿거나 그 위에 있으면 신호가 나옵니다.\n${ONE_RUN}`,
  'rule.bollinger_lower_break': `${BANDS}\n종가가 하단에 닿거나 그 아래에 있으면 신호가 나옵니다.\n${ONE_RUN}`,
  'rule.bollinger_lower_reentry': `${BANDS}\n하단에 닿거나 벗어났던 종가가 밴드 안으로 돌아온 첫날 신호가 나옵니다.`,
  'rule.bollinger_upper_reentry': `${BANDS}\n상단에 닿거나 넘어섰던 종가가 밴드 안으로 돌아온 첫날 신호가 나옵니다.`,

  'rule.disparity20_under': `${DISPARITY}\n이 값이 {under} 이하이면 침체로 봅니다.\n${ONE_RUN}`,
  'rule.disparity20_over': `${DISPARITY}\n이 값이 {over} 이상이면 과열로 봅니다.\n${ONE_RUN}`,
  'rule.disparity60_under': `${DISPARITY}\n이 값이 {under} 이하이면 침체로 봅니다.\n${ONE_RUN}`,
  'rule.disparity60_over': `${DISPARITY}\n이 값이 {over} 이상이면 과열로 봅니다.\n${ONE_RUN}`,

  'rule.volume_surge':
    '거래량이 직전 {averageDays}거래일 평균의 {multiple}배 이상인 날입니다.\n종가가 전일보다 오르면 상승, 내리면 하락 신호이고, 보합이면 시가와 비교합니다.\n액면분할·병합은 거래량에도 반영하며, 거래 재개 후 {reopeningDays}거래일은 제외합니다.',
  'rule.high_52w': `장중 고가가 직전 52주({yearDays}거래일)의 최고가를 넘어선 경우입니다.\n${FULL_YEAR}\n${ONE_RUN}`,
  'rule.low_52w': `장중 저가가 직전 52주({yearDays}거래일)의 최저가보다 낮은 경우입니다.\n${FULL_YEAR}\n${ONE_RUN}`,
  'rule.ma_aligned_up': `${AVERAGE}\n위에서부터 {weekDays}일선, {monthDays}일선, {quarterDays}일선, {halfYearDays}일선 순으로 놓이면 정배열입니다.\n${ONE_RUN}`,
  'rule.ma_aligned_down': `${AVERAGE}\n위에서부터 {halfYearDays}일선, {quarterDays}일선, {monthDays}일선, {weekDays}일선 순으로 놓이면 역배열입니다.\n${ONE_RUN}`,
  'rule.ma_golden_cross': `${AVERAGE}\n{monthDays}일선이 {quarterDays}일선을 아래에서 위로 넘어선 날 신호가 나옵니다.`,
  'rule.ma_dead_cross': `${AVERAGE}\n{monthDays}일선이 {quarterDays}일선 위에서 아래로 내려간 날 신호가 나옵니다.`,

  'figure.rsi': 'RSI {value}',
  'figure.firstRsi': '첫 지점 RSI {value}',
  'figure.secondRsi': '두 번째 지점 RSI {value}',
  'figure.divergenceDays': '두 지점 간격 {value}거래일',
  'figure.divergencePct': '두 지점의 가격 차이 {value}%',
  'figure.macdPct': 'MACD는 종가의 {value}%',
  'figure.bandWidthPct': '밴드 폭 {value}%',
  'figure.disparity': '이격도 {value}',
  'figure.surgeMultiple': '평균 거래량의 {value}배',
  'figure.dayChangePct': '당일 등락률 {value}%',
  'figure.yearChangePct': '52주 등락률 {value}%',
  'figure.averagesApartPct': '120일선 대비 5일선 {value}%',
  'figure.fromAveragePct': '20일선 대비 종가 {value}%',
} as const;
