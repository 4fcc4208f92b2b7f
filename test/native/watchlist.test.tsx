import { SCRIPTED } from '@/test/seed';

import { phone } from './support/phone';

const { completed: first, completesNext: second } = SCRIPTED;

const textOf = (node) => (typeof node === 'string' ? node : node.children.map(textOf).join(''));
const listedCodes = () =>
  phone.screen.getAllByTestId('listing').map((listing) => textOf(listing).split(' ')[0]);

it('stars a stock into a new group, keeps it over a relaunch and refuses the name a second time', async () => {
  await phone.firstLaunch(`/stock/${first.code}`);
  await phone.tap('Add to group');
  await phone.createGroup('New group', 'Semiconductors');
  expect(phone.screen.getByRole('checkbox', { name: 'Semiconductors' })).toBeChecked();

  await phone.launch();
  await phone.tap('Watchlist', 'tab');
  expect(listedCodes()).toEqual([first.code]);
  await phone.tap('New group');
  await phone.createGroup('Group name', 'semiconductors ');
  expect(phone.screen.getByRole('alert')).toHaveTextContent('That name already exists.');
  await phone.tap('Close');
  expect(phone.screen.getAllByRole('tab', { name: /semiconductors/i })).toHaveLength(1);
});

it('lifts a held stock with haptic feedback, and keeps the order that it is dropped in', async () => {
  await phone.firstLaunch('/watchlist');
  await phone.tap('New group');
  await phone.createGroup('Group name', 'Chips');
  await phone.tap('Add stocks');
  await phone.fire(phone.screen.getByRole('searchbox'), 'changeText', '9900');
  for (const { name } of [first, second]) await phone.tap(name, 'checkbox');
  await phone.tap('Done');
  expect(listedCodes()).toEqual([first.code, second.code]);

  const { UNSAFE_root: root } = phone.screen;
  const [row] = root.findAll(({ props }) => props.gesture?.handlerName === 'LongPressGestureHandler');
  await phone.act(() =>
    require('react-native-gesture-handler/jest-utils').fireGestureHandler(row.props.gesture),
  );
  expect(require('expo-haptics').impactAsync).toHaveBeenCalledTimes(1);
  await phone.tap('Down');
  await phone.tap('Done');
  expect(listedCodes()).toEqual([second.code, first.code]);

  await phone.launch({ url: '/watchlist' });
  expect(listedCodes()).toEqual([second.code, first.code]);
  await phone.fire(phone.screen.getByTestId('watched-stocks'), 'reorder', { from: 1, to: 0 });
  expect(listedCodes()).toEqual([first.code, second.code]);
});
