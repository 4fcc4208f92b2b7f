const SIZE = '기간은 {minDays}~{maxDays}거래일, 높이는 {minHeightPct}% 이상입니다.';
const LEVEL = '하루 평균 변동폭의 {levelRanges}배 또는 패턴 높이의 {levelHeightPct}% 이내여야 합니다.';
const LESS_CLEAR = '모양이 덜 뚜렷하면 완성된 뒤에만 표시합니다.';
const STALLS = '주가가 제자리에 머물면 제외하며, 길어도 {maxWaitDays}거래일까지만 기다립니다.';
const TOUCHES =
  '기간은 {minDays}~{maxDays}거래일, 높이는 {minHeightPct}% 이상이고, 주가가 두 선에 번갈아 {minTouches}번 이상 닿아야 합니다.';
const NARROWS = '두 선의 간격은 처음보다 {minNarrowingPct}% 이상 좁아져야 합니다.';
const PARALLEL = '두 선의 간격 변화는 {maxWidthChangePct}% 이내여야 합니다.';
const EITHER_WAY = '종가가 어느 한쪽 선을 벗어나면 그 방향으로 완성되며';
const NO_BREAKOUT =
  '마지막으로 선에 닿은 뒤 {maxWaitDays}거래일(짧은 패턴은 더 일찍)이 지나도록 완성되지 않으면 제외합니다.';

export const patternRules = {
  'rule.double_bottom': `하락하던 주가가 비슷한 저점에서 두 번 돌아서며 W자를 그리는 모양으로, 흔히 하락이 끝나 가는 신호로 봅니다.\n${SIZE}\n두 저점의 차이는 ${LEVEL}\n종가가 넥라인(두 저점 사이의 고점) 위에서 마감하면 완성됩니다.\n${LESS_CLEAR}\n종가가 두 저점 아래로 벗어나거나 ${STALLS}`,
  'rule.triple_bottom': `하락하던 주가가 비슷한 저점에서 세 번 돌아서는 모양으로, 흔히 하락이 끝나 가는 신호로 봅니다.\n${SIZE}\n세 저점의 차이는 ${LEVEL}\n종가가 넥라인(저점들 사이에서 가장 높은 가격) 위에서 마감하면 완성됩니다.\n${LESS_CLEAR}\n종가가 세 저점 아래로 벗어나거나 ${STALLS}`,
  'rule.inverse_head_shoulders': `하락 뒤에 저점이 세 번 나오고 가운데(머리)가 가장 낮은 모양으로, 흔히 하락이 끝나 가는 신호로 봅니다.\n기간은 {minDays}~{maxDays}거래일, 높이는 {minHeightPct}% 이상이고, 머리는 어깨보다 패턴 높이의 {minHeadPct}% 이상 낮아야 합니다.\n두 어깨의 차이는 ${LEVEL}\n종가가 머리 양옆의 고점을 이은 넥라인(선이 오르막이면 오른쪽 고점) 위에서 마감하면 완성됩니다.\n${LESS_CLEAR}\n종가가 두 어깨 아래로 벗어나거나 ${STALLS}`,
  'rule.double_top': `상승하던 주가가 비슷한 고점에서 두 번 돌아서며 M자를 그리는 모양으로, 흔히 상승이 끝나 가는 신호로 봅니다.\n${SIZE}\n두 고점의 차이는 ${LEVEL}\n종가가 넥라인(두 고점 사이의 저점) 아래에서 마감하면 완성됩니다.\n${LESS_CLEAR}\n종가가 두 고점 위로 벗어나거나 ${STALLS}`,
  'rule.triple_top': `상승하던 주가가 비슷한 고점에서 세 번 돌아서는 모양으로, 흔히 상승이 끝나 가는 신호로 봅니다.\n${SIZE}\n세 고점의 차이는 ${LEVEL}\n종가가 넥라인(고점들 사이에서 가장 낮은 가격) 아래에서 마감하면 완성됩니다.\n${LESS_CLEAR}\n종가가 세 고점 위로 벗어나거나 ${STALLS}`,
  'rule.head_shoulders': `상승 뒤에 고점이 세 번 나오고 가운데(머리)가 가장 높은 모양으로, 흔히 상승이 끝나 가는 신호로 봅니다.\n기간은 {minDays}~{maxDays}거래일, 높이는 {minHeightPct}% 이상이고, 머리는 어깨보다 패턴 높이의 {minHeadPct}% 이상 높아야 합니다.\n두 어깨의 차이는 ${LEVEL}\n종가가 머리 양옆의 저점을 이은 넥라인(선이 내리막이면 오른쪽 저점) 아래에서 마감하면 완성됩니다.\n${LESS_CLEAR}\n종가가 두 어깨 위로 벗어나거나 ${STALLS}`,
  'rule.symmetrical_triangle': `고점은 낮아지고 저점은 높아지며 두 선이 모이는 모양으로, 흔히 큰 움직임을 앞둔 숨 고르기로 봅니다.\n${TOUCHES}\n${NARROWS}\n${EITHER_WAY}, 그 전에는 앞선 추세의 방향으로 표시합니다.\n두 선이 거의 만나거나, ${NO_BREAKOUT}`,
  'rule.ascending_triangle': `고점은 같은 가격대에서 막히고 저점은 점점 높아지는 모양으로, 흔히 위로 향하는 힘이 쌓이는 것으로 봅니다.\n${TOUCHES}\n${NARROWS}\n종가가 저항선 위에서 마감하면 완성됩니다.\n종가가 지지선 아래로 하루 평균 변동폭의 {slipRanges}배 넘게 벗어나거나, 두 선이 거의 만나거나, ${NO_BREAKOUT}`,
  'rule.descending_triangle': `저점은 같은 가격대에서 버티고 고점은 점점 낮아지는 모양으로, 흔히 아래로 향하는 힘이 쌓이는 것으로 봅니다.\n${TOUCHES}\n${NARROWS}\n종가가 지지선 아래에서 마감하면 완성됩니다.\n종가가 저항선 위로 하루 평균 변동폭의 {slipRanges}배 넘게 벗어나거나, 두 선이 거의 만나거나, ${NO_BREAKOUT}`,
  'rule.falling_wedge': `고점과 저점이 함께 낮아지면서 폭이 좁아지는 모양으로, 이름과 달리 흔히 하락의 힘이 빠지는 신호로 봅니다.\n${TOUCHES}\n${NARROWS}\n종가가 저항선 위에서 마감하면 완성됩니다.\n종가가 지지선 아래로 하루 평균 변동폭의 {slipRanges}배 넘게 벗어나거나, 두 선이 거의 만나거나, ${NO_BREAKOUT}`,
  'rule.rising_wedge': `고점과 저점이 함께 높아지면서 폭이 좁아지는 모양으로, 이름과 달리 흔히 상승의 힘이 빠지는 신호로 봅니다.\n${TOUCHES}\n${NARROWS}\n종가가 지지선 아래에서 마감하면 완성됩니다.\n종가가 저항선 위로 하루 평균 변동폭의 {slipRanges}배 넘게 벗어나거나, 두 선이 거의 만나거나, ${NO_BREAKOUT}`,
  'rule.rectangle': `주가가 수평인 저항선과 지지선 사이를 오가는 모양으로, 흔히 한쪽이 뚫릴 때까지의 힘겨루기로 봅니다.\n${TOUCHES}\n각 고점과 저점은 선에서 패턴 높이의 {levelPct}% 이내에 있어야 합니다.\n${EITHER_WAY}, 그 전에는 앞선 추세의 방향으로 표시합니다.\n${NO_BREAKOUT}`,
  'rule.rising_channel': `주가가 거의 평행한 두 선 사이에서 오르는 모양으로, 흔히 선 안에 머무는 동안 상승 추세가 이어지는 것으로 봅니다.\n${TOUCHES}\n${PARALLEL}\n${EITHER_WAY}, 그 전에는 채널이 기운 방향으로 표시합니다.\n${NO_BREAKOUT}`,
  'rule.falling_channel': `주가가 거의 평행한 두 선 사이에서 내리는 모양으로, 흔히 선 안에 머무는 동안 하락 추세가 이어지는 것으로 봅니다.\n${TOUCHES}\n${PARALLEL}\n${EITHER_WAY}, 그 전에는 채널이 기운 방향으로 표시합니다.\n${NO_BREAKOUT}`,
} as const;
