import { SCRIPTED } from '@/test/seed';

import { phone } from './support/phone';

const { completed } = SCRIPTED;

it('goes from the indices through a sector to a chart', async () => {
  await phone.firstLaunch('/market');
  expect(phone.screen.getAllByLabelText(/^(KOSPI|KOSDAQ) line/)).toHaveLength(2);
  await phone.tap(/^Electrical & electronics/);
  await phone.tap(completed.name);
  expect(phone.screen).toHavePathname(`/stock/${completed.code}`);
});
