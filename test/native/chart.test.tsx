import { SCRIPTED } from '@/test/seed';

import { phone, published } from './support/phone';

const { completed, justListed, halted } = SCRIPTED;

function gesture(testId, events) {
  const { fireGestureHandler, getByGestureTestId } = require('react-native-gesture-handler/jest-utils');
  return phone.act(() => fireGestureHandler(getByGestureTestId(testId), events));
}

function orientationLock() {
  const { lockAsync, OrientationLock } = require('expo-screen-orientation');
  return OrientationLock[lockAsync.mock.lastCall[0]];
}

function expectPatternAndMarkers() {
  const paths = phone.screen
    .getByTestId('chart-overlay')
    .findAll(({ props }) => props.jestAnimatedProps)
    .map(({ props }) => props.jestAnimatedProps.value.d);
  // The fall, the two lows, the peak between them and the breakout make one line.
  expect(paths).toContainEqual(expect.stringMatching(/^M[^ML]+(L[^ML]+){4}$/));
  const counts = phone.screen
    .getAllByTestId(/^chart-marker-/)
    .map((marker) => Number(marker.findByType('Text').props.children));
  expect(counts.reduce((sum, count) => sum + count)).toBe(published.chartOf(completed.code).signals.length);
}

it('goes from the market through a sector to a chart, which alone may rotate', async () => {
  await phone.firstLaunch();
  await phone.tap('Market', 'tab');
  expect(phone.screen.getAllByLabelText(/^(KOSPI|KOSDAQ) line/)).toHaveLength(2);
  await phone.tap('Electrical & electronics');
  await phone.tap(completed.name);
  expectPatternAndMarkers();
  expect(orientationLock()).toBe('DEFAULT');

  await phone.rotate();
  expect(phone.screen.getByTestId('chart-full-screen')).toBeVisible();
  expectPatternAndMarkers();
  await phone.rotate();

  await phone.tap('Full-screen chart');
  expect(orientationLock()).toBe('LANDSCAPE');
  await phone.tap('Leave full screen');
  expect(orientationLock()).toBe('PORTRAIT_UP');
  await phone.act(() => jest.advanceTimersByTime(5000));
  expect(orientationLock()).toBe('DEFAULT');
  await phone.tap('Back');
  expect(orientationLock()).toBe('PORTRAIT_UP');
});

it('zooms between 60 and 250 days with a pinch', async () => {
  await phone.firstLaunch(`/stock/${completed.code}`);
  expect(phone.screen.getByTestId('chart-range')).toHaveTextContent('120 days');
  for (const [scale, days] of [
    [1.5, 80],
    [4, 60],
    [0.1, 250],
  ]) {
    await gesture(
      'chart-pinch',
      [1, 1, scale].map((each) => ({ scale: each, focalX: 200 })),
    );
    expect(phone.screen.getByTestId('chart-range')).toHaveTextContent(`${days} days`);
  }
});

it.each([justListed, halted])(
  'draws the row and every pane of $code, which has one candle or a flat line',
  async (stock) => {
    await phone.firstLaunch(`/stock/${stock.code}`);
    for (const study of ['Bollinger', 'RSI', 'MACD']) await phone.tap(study, 'switch');
    expect(phone.screen.getAllByTestId(/^pane-/)).toHaveLength(4);

    await phone.tap('Add to group');
    await phone.createGroup('New group', 'Odd');
    await phone.launch({ url: '/watchlist' });
    expect(phone.screen.getByTestId('mini-chart', { includeHiddenElements: true })).toBeOnTheScreen();
  },
);

if (require('react-native').Platform.OS === 'android') {
  it('closes a sheet, then full screen, then the chart with the system’s Back button', async () => {
    const pressBack = () =>
      phone.act(() => require('react-native').DeviceEventEmitter.emit('hardwareBackPress'));
    await phone.firstLaunch();
    await phone.tap('Fresh W breakouts');
    await phone.tap(completed.name);
    await phone.tap('Full-screen chart');
    await phone.tap('Add to group');

    await pressBack();
    expect(phone.screen.queryByRole('button', { name: 'Create' })).toBeNull();
    expect(phone.screen.getByTestId('chart-full-screen')).toBeVisible();
    await pressBack();
    expect(phone.screen.getByTestId('stock-hero')).toBeVisible();
    await pressBack();
    expect(phone.screen).toHavePathname('/results');
  });
}
