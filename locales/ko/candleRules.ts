const AFTER_FALL =
  '앞선 {trendDays}거래일 동안 {minTrendPct}% 이상, 하루 평균 변동폭의 {minTrendRanges}배 이상 내린 뒤 저점 부근에서 나와야 합니다.';
const AFTER_RISE =
  '앞선 {trendDays}거래일 동안 {minTrendPct}% 이상, 하루 평균 변동폭의 {minTrendRanges}배 이상 오른 뒤 고점 부근에서 나와야 합니다.';
const LONG_LOWER =
  '아래꼬리는 몸통의 {minShadowMultiple}배 이상이고, 위꼬리는 캔들 길이의 {maxOtherShadowPct}% 이하입니다.';
const LONG_UPPER =
  '위꼬리는 몸통의 {minShadowMultiple}배 이상이고, 아래꼬리는 캔들 길이의 {maxOtherShadowPct}% 이하입니다.';
const LENGTH = '캔들 길이는 하루 평균 변동폭의 {minLengthRanges}배 이상입니다.';
const ENGULFS =
  '둘째 몸통은 첫째 몸통의 {minBodyMultiple}배 이상, 하루 평균 변동폭의 {minBodyRanges}배 이상입니다.';
const INSIDE =
  '첫째 몸통은 하루 평균 변동폭의 {minFirstBodyRanges}배 이상이고, 둘째 몸통은 첫째 몸통의 {maxInnerBodyPct}% 이하입니다.';
const PIERCES =
  '첫째 몸통은 하루 평균 변동폭의 {minFirstBodyRanges}배 이상이고, 둘째 날 종가가 그 몸통을 {minRegainedPct}% 넘게 되돌립니다.';
const STAR =
  '첫째 몸통은 하루 평균 변동폭의 {minFirstBodyRanges}배 이상이고, 가운데 몸통은 첫째 몸통의 {maxStarBodyPct}% 이하입니다.\n셋째 날 종가가 첫째 몸통을 {minRegainedPct}% 이상 되돌립니다.';
const THREE =
  '몸통은 각각 하루 평균 변동폭의 {minBodyRanges}배 이상이고, 사흘 동안 {minMovePct}% 이상 움직입니다.';
const LONG_BODY =
  '몸통은 시가의 {minMovePct}% 이상, 하루 평균 변동폭의 {minBodyRanges}배 이상이고, 캔들 길이의 {minBodyPct}% 이상을 차지합니다.';

export const candleRules = {
  'rule.hammer': `하락 끝에 나온 아래꼬리가 길고 몸통이 작은 캔들로, 흔히 바닥 신호로 봅니다.\n${LONG_LOWER}\n${LENGTH}\n${AFTER_FALL}`,
  'rule.hanging_man': `상승 끝에 나온 아래꼬리가 길고 몸통이 작은 캔들로, 흔히 상승세가 약해지는 신호로 봅니다.\n${LONG_LOWER}\n${LENGTH}\n${AFTER_RISE}`,
  'rule.inverted_hammer': `하락 끝에 나온 위꼬리가 길고 몸통이 작은 캔들로, 흔히 반등을 시도하는 신호로 봅니다.\n${LONG_UPPER}\n${LENGTH}\n${AFTER_FALL}`,
  'rule.shooting_star': `상승 끝에 나온 위꼬리가 길고 몸통이 작은 캔들로, 흔히 고점 신호로 봅니다.\n${LONG_UPPER}\n${LENGTH}\n${AFTER_RISE}`,
  'rule.bullish_engulfing': `양봉의 몸통이 전날 음봉의 몸통을 완전히 감싸는 모양으로, 흔히 상승 전환 신호로 봅니다.\n${ENGULFS}\n${AFTER_FALL}`,
  'rule.bearish_engulfing': `음봉의 몸통이 전날 양봉의 몸통을 완전히 감싸는 모양으로, 흔히 하락 전환 신호로 봅니다.\n${ENGULFS}\n${AFTER_RISE}`,
  'rule.bullish_harami': `긴 음봉의 몸통 안에 다음 날 작은 양봉의 몸통이 들어가는 모양으로, 흔히 하락세가 잦아드는 신호로 봅니다.\n${INSIDE}\n${AFTER_FALL}`,
  'rule.bearish_harami': `긴 양봉의 몸통 안에 다음 날 작은 음봉의 몸통이 들어가는 모양으로, 흔히 상승세가 잦아드는 신호로 봅니다.\n${INSIDE}\n${AFTER_RISE}`,
  'rule.piercing_line': `긴 음봉 다음 날 그 종가보다 낮게 출발했다가 음봉의 몸통 깊숙이 올라와 마감하는 모양으로, 흔히 상승 전환 신호로 봅니다.\n${PIERCES}\n${AFTER_FALL}`,
  'rule.dark_cloud_cover': `긴 양봉 다음 날 그 종가보다 높게 출발했다가 양봉의 몸통 깊숙이 밀려 마감하는 모양으로, 흔히 하락 전환 신호로 봅니다.\n${PIERCES}\n${AFTER_RISE}`,
  'rule.morning_star': `긴 음봉, 그 아래의 작은 캔들, 양봉이 차례로 나오는 모양으로, 흔히 바닥 신호로 봅니다.\n${STAR}\n${AFTER_FALL}`,
  'rule.evening_star': `긴 양봉, 그 위의 작은 캔들, 음봉이 차례로 나오는 모양으로, 흔히 고점 신호로 봅니다.\n${STAR}\n${AFTER_RISE}`,
  'rule.three_white_soldiers': `고가 가까이에서 마감하는 양봉 세 개가 계단처럼 오르는 모양으로, 흔히 상승이 시작되는 신호로 봅니다.\n둘째와 셋째 날은 전날 몸통 안이나 그 바로 위에서 출발합니다.\n${THREE}\n주가가 앞선 {trendDays}거래일 평균보다 낮은 자리에서 시작해야 합니다.`,
  'rule.three_black_crows': `저가 가까이에서 마감하는 음봉 세 개가 계단처럼 내리는 모양으로, 흔히 하락이 시작되는 신호로 봅니다.\n둘째와 셋째 날은 전날 몸통 안이나 그 바로 아래에서 출발합니다.\n${THREE}\n주가가 앞선 {trendDays}거래일 평균보다 높은 자리에서 시작해야 합니다.`,
  'rule.dragonfly_doji': `장중에 크게 밀렸다가 시가 부근으로 돌아와 마감한 T자 캔들로, 흔히 바닥 신호로 봅니다.\n몸통은 캔들 길이의 {maxBodyPct}% 이하, 위꼬리는 {maxOtherShadowPct}% 이하입니다.\n${LENGTH}\n${AFTER_FALL}`,
  'rule.gravestone_doji': `장중에 크게 올랐다가 시가 부근으로 돌아와 마감한 ㅗ자 캔들로, 흔히 고점 신호로 봅니다.\n몸통은 캔들 길이의 {maxBodyPct}% 이하, 아래꼬리는 {maxOtherShadowPct}% 이하입니다.\n${LENGTH}\n${AFTER_RISE}`,
  'rule.long_bull_candle': `몸통이 유난히 긴 양봉으로, 흔히 상승하는 힘이 강하다는 신호로 봅니다.\n${LONG_BODY}`,
  'rule.long_bear_candle': `몸통이 유난히 긴 음봉으로, 흔히 하락하는 힘이 강하다는 신호로 봅니다.\n${LONG_BODY}`,

  'figure.shadowPct': '꼬리가 캔들의 {value}%',
  'figure.bodyMultiple': '전날 몸통의 {value}배',
  'figure.innerBodyPct': '전날 몸통의 {value}%',
  'figure.regainedPct': '첫날 몸통의 {value}% 되돌림',
  'figure.threeDayMovePct': '사흘간 변동 {value}%',
  'figure.bodyRanges': '몸통이 평균 변동폭의 {value}배',
} as const;
