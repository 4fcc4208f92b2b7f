import { PALETTES } from '@/constants/palette';

import { phone } from './support/phone';

const expectTheme = (scheme) =>
  expect(phone.screen.getByRole('heading', { name: 'Settings' })).toHaveStyle({
    color: PALETTES[scheme].text,
  });

function setSystemScheme(scheme) {
  jest.doMock('react-native/Libraries/Utilities/useColorScheme', () => ({ default: () => scheme }));
}

it('follows the chosen theme over a relaunch and, for System, the device', async () => {
  setSystemScheme('light');
  await phone.firstLaunch('/settings');
  expectTheme('light');
  await phone.tap('Dark', 'radio');
  expectTheme('dark');
  await phone.tap('Light', 'radio');

  setSystemScheme('dark');
  await phone.launch({ url: '/settings' });
  expectTheme('light');
  await phone.tap('System', 'radio');
  expectTheme('dark');
});
