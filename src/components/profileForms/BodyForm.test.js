import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { buildErrorRecord } from '../../../dev/api/memoryApi';
import { renderScreen } from '../../../test/renderScreen';
import { BodyForm } from './BodyForm';

async function renderBodyForm(records) {
  const frame = { header: null, submitTitle: 'Save', onSaved: jest.fn() };
  const { api } = await renderScreen(() => <BodyForm frame={frame} />, { records });
  return { api, frame };
}

async function saveAndReadBody({ api, frame }) {
  fireEvent.press(screen.getByRole('button', { name: 'Save' }));
  await waitFor(() => expect(frame.onSaved).toHaveBeenCalledTimes(1));
  return api.getRequests('PUT /me')[0].body;
}

test('sends a weight typed with a decimal comma', async () => {
  const view = await renderBodyForm();

  fireEvent.changeText(screen.getByLabelText('Weight'), '72,5');

  expect(await saveAndReadBody(view)).toMatchObject({ weightKg: 72.5 });
});

test('changing the units leaves the stored height and weight unchanged', async () => {
  const view = await renderBodyForm();

  fireEvent.press(screen.getByRole('radio', { name: 'mi · lb' }));

  expect(await saveAndReadBody(view)).toEqual({ units: 'imperial', heightCm: 168, weightKg: 62 });
});

test('a malformed weight gets a field message and is not sent', async () => {
  const { api } = await renderBodyForm();

  fireEvent.changeText(screen.getByLabelText('Weight'), '7,2,5');
  fireEvent.press(screen.getByRole('button', { name: 'Save' }));

  expect(await screen.findByText(/as one number/)).toBeOnTheScreen();
  expect(api.getRequests('PUT /me')).toEqual([]);
});

test('a weight that the server refuses names the range and keeps the text', async () => {
  await renderBodyForm({
    'PUT /me': buildErrorRecord(400, 'validation_failed', { fields: { weightKg: 'too_large' } }),
  });

  fireEvent.changeText(screen.getByLabelText('Weight'), '725');
  fireEvent.press(screen.getByRole('button', { name: 'Save' }));

  expect(await screen.findByText(/from 30 to 250 kg/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Weight')).toHaveDisplayValue('725');
});
