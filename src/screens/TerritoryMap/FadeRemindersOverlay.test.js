import { waitFor } from '@testing-library/react-native';

import { buildUser, NOW_MS } from '../../../test/builders/account';
import { buildTerritory } from '../../../test/builders/territory';
import { renderScreen } from '../../../test/renderScreen';
import { FadeRemindersOverlay } from './FadeRemindersOverlay';

const records = { 'GET /territory': buildTerritory() };

test('schedules reminders for the cells that will fade', async () => {
  const { services } = await renderScreen(FadeRemindersOverlay, { records });
  await waitFor(() =>
    expect(services.notifications.getScheduled('fading')[0].title).toBe('5 cells fade by Friday'),
  );
});

test('removes scheduled reminders when the setting is off', async () => {
  const { services } = await renderScreen(FadeRemindersOverlay, {
    records,
    user: buildUser({ settings: { ...buildUser().settings, hasDecayReminders: false } }),
    prepare: ({ notifications }) =>
      notifications.replaceScheduled('fading', [{ id: 'old', atMs: NOW_MS + 1000 }]),
  });
  await waitFor(() => expect(services.notifications.getScheduled('fading')).toEqual([]));
});
