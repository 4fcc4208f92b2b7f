const POLE =
  '깃대는 {maxPoleDays}거래일 안에 {minPolePct}% 이상, 하루 평균 변동폭의 {minPoleRanges}배 이상 움직인 구간입니다.\n쉬는 기간은 {minPauseDays}~{maxPauseDays}거래일이고, 그동안 종가가 깃대를 {maxRetracePct}% 넘게 되돌리면 안 됩니다.';
const PAUSE_UP =
  '종가가 위쪽 선을 뚫고 오르면 완성됩니다.\n종가가 아래로 크게 벗어나거나, 모양이 흐트러지거나, 기간을 넘기면 제외합니다.';
const PAUSE_DOWN =
  '종가가 아래쪽 선을 뚫고 내리면 완성됩니다.\n종가가 위로 크게 벗어나거나, 모양이 흐트러지거나, 기간을 넘기면 제외합니다.';

export const baseRules = {
  'rule.bull_flag': `가파르게 오른 뒤(깃대) 나란하거나 같은 쪽으로 기운 두 선 사이에서 옆이나 아래로 잠시 쉬는 모양으로, 흔히 상승이 이어지는 신호로 봅니다.\n${POLE}\n${PAUSE_UP}`,
  'rule.bear_flag': `가파르게 내린 뒤(깃대) 나란하거나 같은 쪽으로 기운 두 선 사이에서 옆이나 위로 잠시 쉬는 모양으로, 흔히 하락이 이어지는 신호로 봅니다.\n${POLE}\n${PAUSE_DOWN}`,
  'rule.bull_pennant': `가파르게 오른 뒤(깃대) 작은 삼각형으로 좁아지며 쉬는 모양으로, 흔히 상승이 이어지는 신호로 봅니다.\n${POLE}\n${PAUSE_UP}`,
  'rule.bear_pennant': `가파르게 내린 뒤(깃대) 작은 삼각형으로 좁아지며 쉬는 모양으로, 흔히 하락이 이어지는 신호로 봅니다.\n${POLE}\n${PAUSE_DOWN}`,
  'rule.cup_handle':
    '주가가 U자로 내렸다가 앞선 고점 부근까지 돌아온 뒤(컵) 짧게 눌리는(손잡이) 모양으로, 흔히 상승을 준비하는 신호로 봅니다.\n컵은 기간이 {minCupDays}~{maxCupDays}거래일, 깊이가 {minDepthPct}~{maxDepthPct}%이고, 바닥이 V자로 뾰족하면 안 됩니다.\n손잡이는 {minHandleDays}~{maxHandleDays}거래일이며 컵 기간의 절반을 넘지 않습니다.\n종가가 컵의 오른쪽 고점 위에서 마감하면 완성됩니다.\n종가가 컵 깊이의 {maxHandlePct}% 넘게 밀리거나 손잡이가 기간을 넘기면 제외합니다.',
  'rule.inverted_cup_handle':
    '주가가 둥글게 올랐다가 앞선 저점 부근까지 돌아온 뒤(엎어진 컵) 짧게 반등하는(손잡이) 모양으로, 흔히 하락을 앞둔 신호로 봅니다.\n컵은 기간이 {minCupDays}~{maxCupDays}거래일, 높이가 {minDepthPct}~{maxDepthPct}%이고, 꼭대기가 뾰족하면 안 됩니다.\n손잡이는 {minHandleDays}~{maxHandleDays}거래일이며 컵 기간의 절반을 넘지 않습니다.\n종가가 컵의 오른쪽 저점 아래에서 마감하면 완성됩니다.\n종가가 컵 높이의 {maxHandlePct}% 넘게 반등하거나 손잡이가 기간을 넘기면 제외합니다.',
  'rule.rounding_bottom':
    '하락이 서서히 잦아들다가 상승으로 바뀌며 둥근 그릇을 그리는 모양으로, 흔히 바닥을 다진 신호로 봅니다.\n기간은 {minDays}~{maxDays}거래일, 깊이는 {minHeightPct}% 이상이고, 바닥이 V자로 뾰족하면 안 됩니다.\n종가가 깊이의 {minRecoveryPct}% 넘게 회복한 때부터 형성 중으로 표시합니다.\n종가가 그릇의 왼쪽 고점 위에서 마감하면 완성됩니다.\n종가가 그릇의 아래쪽 {relapsePct}% 구간으로 다시 내려가거나, {maxWaitDays}거래일 동안 곡선이 더 이어지지 않으면 제외합니다.',
  'rule.rounding_top':
    '상승이 서서히 잦아들다가 하락으로 바뀌며 둥근 지붕을 그리는 모양으로, 흔히 고점을 지난 신호로 봅니다.\n기간은 {minDays}~{maxDays}거래일, 높이는 {minHeightPct}% 이상이고, 꼭대기가 뾰족하면 안 됩니다.\n종가가 높이의 {minRecoveryPct}% 넘게 내려온 때부터 형성 중으로 표시합니다.\n종가가 지붕의 왼쪽 저점 아래에서 마감하면 완성됩니다.\n종가가 지붕의 위쪽 {relapsePct}% 구간으로 다시 올라가거나, {maxWaitDays}거래일 동안 곡선이 더 이어지지 않으면 제외합니다.',
  'rule.vcp':
    '상승 뒤 비슷한 고점에서 조정이 되풀이되며 그 폭이 좁아지고 대개 거래량도 줄어드는 모양으로, 흔히 매물이 소화되는 신호로 봅니다.\n{trendDays}거래일 안에 {minRisePct}% 이상 오른 뒤, {minDays}~{maxDays}거래일 동안 조정이 {minPullbacks}번 이상 나옵니다.\n첫 조정은 {minFirstPct}~{maxFirstPct}%, 마지막 조정은 {maxLastPct}% 이하이고, 각 조정의 폭은 직전 조정의 {maxShrinkPct}% 이하입니다.\n종가가 마지막 조정이 시작된 고점 위에서 마감하면 완성됩니다.\n종가가 마지막 저점을 뚜렷이 밑돌면 제외하며, 길어도 {maxWaitDays}거래일까지만 기다립니다.',

  'figure.polePct': '깃대 {value}%',
  'figure.poleDays': '깃대 {value}거래일',
  'figure.pauseDays': '쉬는 기간 {value}거래일',
  'figure.retracePct': '깃대의 {value}% 되돌림',
  'figure.cupDays': '컵 {value}거래일',
  'figure.handlePct': '손잡이 폭 {value}%',
  'figure.roundnessPct': '곡선 일치도 {value}%',
  'figure.pullbacks': '조정 {value}번',
  'figure.firstPullbackPct': '첫 조정 {value}%',
  'figure.lastPullbackPct': '마지막 조정 {value}%',
} as const;
