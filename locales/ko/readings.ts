export const readings = {
  'reading.rsi_oversold':
    '짧은 기간에 많이 내린 상태입니다. 흔히 반등의 여지로 읽지만, 하락이 강하면 오래 이어지기도 합니다.',
  'reading.rsi_overbought':
    '짧은 기간에 많이 오른 상태입니다. 흔히 과열로 읽지만, 상승이 강하면 오래 이어지기도 합니다.',
  'reading.rsi_bull_divergence':
    '주가는 더 내렸는데 RSI는 따라 내리지 않았습니다. 흔히 하락하는 힘이 약해진 것으로 읽습니다.',
  'reading.rsi_bear_divergence':
    '주가는 더 올랐는데 RSI는 따라 오르지 않았습니다. 흔히 상승하는 힘이 약해진 것으로 읽습니다.',
  'reading.macd_golden_cross':
    'MACD가 시그널선을 위로 뚫습니다. 흔히 단기 흐름이 위로 돌아선 것으로 읽습니다.',
  'reading.macd_dead_cross':
    'MACD가 시그널선을 아래로 뚫습니다. 흔히 단기 흐름이 아래로 돌아선 것으로 읽습니다.',
  'reading.macd_zero_cross':
    '단기 평균과 장기 평균의 위아래가 바뀝니다. 흔히 추세가 바뀐 것을 확인하는 신호로 읽습니다.',
  'reading.bollinger_upper_break':
    '주가가 평소 움직이던 범위를 위로 벗어났습니다. 흔히 강한 상승세로 읽습니다.',
  'reading.bollinger_lower_break':
    '주가가 평소 움직이던 범위를 아래로 벗어났습니다. 흔히 강한 하락세로 읽습니다.',
  'reading.bollinger_lower_reentry':
    '밴드 아래로 나갔던 주가가 돌아왔습니다. 흔히 급락이 진정된 것으로 읽습니다.',
  'reading.bollinger_upper_reentry':
    '밴드 위로 나갔던 주가가 돌아왔습니다. 흔히 급등세가 식은 것으로 읽습니다.',
  'reading.disparity20_under':
    '주가가 최근 한 달 평균보다 많이 낮습니다. 흔히 평균으로 되오를 여지로 읽습니다.',
  'reading.disparity20_over': '주가가 최근 한 달 평균보다 많이 높습니다. 흔히 단기 과열로 읽습니다.',
  'reading.disparity60_under':
    '주가가 최근 석 달 평균보다 많이 낮습니다. 흔히 평균으로 되오를 여지로 읽습니다.',
  'reading.disparity60_over': '주가가 최근 석 달 평균보다 많이 높습니다. 흔히 중기 과열로 읽습니다.',

  'reading.volume_surge': '거래가 평소보다 몇 배 많았습니다. 시장의 관심이 갑자기 몰렸다는 뜻입니다.',
  'reading.high_52w': '지난 1년 중 가장 높은 가격에 거래됐습니다. 흔히 강한 상승 추세로 읽습니다.',
  'reading.low_52w': '지난 1년 중 가장 낮은 가격에 거래됐습니다. 흔히 강한 하락 추세로 읽습니다.',
  'reading.ma_aligned_up': '짧은 이동평균선일수록 위에 놓여 있습니다. 흔히 자리 잡은 상승 추세로 읽습니다.',
  'reading.ma_aligned_down':
    '짧은 이동평균선일수록 아래에 놓여 있습니다. 흔히 자리 잡은 하락 추세로 읽습니다.',
  'reading.ma_golden_cross': '단기 이동평균선이 중기선을 위로 뚫습니다. 흔히 상승 추세의 시작으로 읽습니다.',
  'reading.ma_dead_cross': '단기 이동평균선이 중기선을 아래로 뚫습니다. 흔히 하락 추세의 시작으로 읽습니다.',
} as const;
