import { within } from '@testing-library/react-native';

import { FIRST_DAY, SCRIPTED } from '@/test/seed';

import { phone } from './support/phone';

const { completed, completesNext, delistedNext } = SCRIPTED;

const row = ({ code }) =>
  phone.screen
    .queryAllByTestId('stock-row')
    .find((card) => within(card).queryByText(new RegExp(`^${code}`))) ?? null;

async function pickDoubleBottom() {
  await phone.tap('Chart pattern');
  await phone.tap(/^Double bottom/, 'checkbox');
  await phone.tap('Done');
}

it('goes from the disclaimer through a condition and its results to a chart', async () => {
  await phone.launch();
  expect(phone.screen.getByText(/not investment advice/)).toBeVisible();
  await phone.tap('OK');
  expect(phone.screen.getByText(`Data as of ${FIRST_DAY} close`)).toBeVisible();

  await pickDoubleBottom();
  expect(phone.screen.queryAllByRole('checkbox')).toHaveLength(0);
  await phone.tap(/^Search · /);
  expect(row(completed)).toHaveTextContent(/Double bottom · 5\/20/);
  expect(row(completesNext)).toHaveTextContent(/Forming/);
  expect(row(delistedNext)).toBeNull();

  await phone.tap(completed.name);
  expect(phone.screen.getByTestId('chart-signal')).toHaveTextContent(/Double bottom.*Completed 5\/20/);
  await phone.tap(/^Next result/);
  await phone.tap('Back');
  expect(phone.screen).toHavePathname('/results');
});

it('explains a signal from the picker', async () => {
  await phone.firstLaunch();
  await phone.tap('Chart pattern');
  await phone.tap('About Cup and handle');
  expect(phone.screen.getByLabelText('Diagram of Cup and handle')).toBeVisible();
  expect(phone.screen.getAllByRole('listitem', { name: /handle/ })).not.toHaveLength(0);
  await phone.tap('Back');
  expect(phone.screen.getByRole('checkbox', { name: /^Cup and handle/ })).not.toBeChecked();
});

it('relaunches offline with the cached market, the query and the charts that were opened', async () => {
  await phone.firstLaunch();
  await pickDoubleBottom();
  await phone.tap(/^Search · /);
  await phone.tap(completed.name);

  await phone.launch({ online: false });
  expect(phone.screen.queryByText('Disclaimer')).toBeNull();
  expect(phone.screen.getByText(`Offline – data as of ${FIRST_DAY}`)).toBeVisible();
  await phone.tap(/^Search · /);
  expect(row(completed)).toHaveTextContent(/Double bottom/);
  await phone.tap(completed.name);
  expect(phone.screen.getByTestId('chart-overlay')).toBeOnTheScreen();
  await phone.tap('Back');
  await phone.tap(completesNext.name);
  expect(phone.screen.getByText('Connect to load this chart')).toBeVisible();
});
