import { act, fireEvent, screen } from '@testing-library/react-native';
import { buildErrorRecord } from '../../../dev/api/memoryApi';
import { buildUser } from '../../../test/builders/account';
import { renderScreen } from '../../../test/renderScreen';
import { PaywallScreen } from './PaywallScreen';

const RECEIPT_ROUTE = 'POST /billing/receipts';

function renderPaywall(storeAnswer, records) {
  return renderScreen(PaywallScreen, {
    records,
    prepare: ({ billing }) => billing.setAnswer(storeAnswer),
  });
}

async function buyAnnualPlan() {
  await screen.findByRole('radio', { name: /Annual/ });
  await act(async () => fireEvent.press(screen.getByRole('button', { name: 'Buy annual' })));
}

test('shows the membership once the server accepts the receipt', async () => {
  const { api } = await renderPaywall('success', { [RECEIPT_ROUTE]: { premium: 'annual' } });
  api.setRecord('GET /me', buildUser({ premium: 'annual' }));

  await buyAnnualPlan();

  expect(await screen.findByText('Annual Premium')).toBeOnTheScreen();
});

test('a cancelled purchase sends nothing and shows no error', async () => {
  const { api } = await renderPaywall('cancellation');

  await buyAnnualPlan();

  expect(api.getRequests(RECEIPT_ROUTE)).toEqual([]);
  expect(screen.queryByText(/didn’t go through/)).toBeNull();
});

test('explains a refused payment', async () => {
  await renderPaywall('failure');

  await buyAnnualPlan();

  expect(await screen.findByText(/didn’t go through/)).toBeOnTheScreen();
});

test('explains a receipt that another account holds', async () => {
  await renderPaywall('success', { [RECEIPT_ROUTE]: buildErrorRecord(409, 'receipt_in_use') });

  await buyAnnualPlan();

  expect(await screen.findByText(/belongs to another Stridehold account/)).toBeOnTheScreen();
});

test('offers the plans after a retry once the store is back', async () => {
  const { services } = await renderPaywall('unavailable');
  await screen.findByText(/store isn’t available/);

  services.billing.setAnswer('success');
  fireEvent.press(screen.getByRole('button', { name: 'Try again' }));

  expect(await screen.findAllByRole('radio')).toHaveLength(3);
});
