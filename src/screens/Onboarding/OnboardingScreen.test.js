import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { buildUser } from '../../../test/builders/account';
import { renderScreen } from '../../../test/renderScreen';
import { OnboardingScreen } from './OnboardingScreen';

function renderOnboarding(userOverrides, params) {
  const user = buildUser({ isOnboarded: false, ...userOverrides });
  return renderScreen(OnboardingScreen, { name: 'Onboarding', user, params });
}

test('resumes at the first step that the profile lacks', async () => {
  await renderOnboarding({ trainingPreferences: undefined, showName: undefined });

  expect(screen.getByRole('heading', { name: 'Your running week' })).toBeOnTheScreen();
});

test('preselects no answer about the name on the map', async () => {
  await renderOnboarding({ showName: undefined });

  expect(screen.getAllByRole('radio', { checked: false })).toHaveLength(2);
});

test('an unanswered health question is not saved as "no"', async () => {
  const { api } = await renderOnboarding({ anamnesis: undefined });

  fireEvent.press(screen.getByRole('button', { name: 'Continue' }));

  expect(await screen.findByText('Answer every question to continue.')).toBeOnTheScreen();
  expect(api.getRequests('PUT /me/anamnesis')).toEqual([]);
});

test('a runner who must not see weight-loss wording does not', async () => {
  await renderOnboarding({ allowsWeightLossWording: false }, { stepIndex: 5 });

  expect(screen.getByText(/Get fitter and stronger/)).toBeOnTheScreen();
  expect(screen.queryByText(/lose weight/i)).toBeNull();
});

test('skipping the last permission completes onboarding', async () => {
  const { api } = await renderOnboarding({}, { stepIndex: 10 });

  fireEvent.press(screen.getByRole('button', { name: 'Not now' }));

  await waitFor(() => expect(api.getRequests('PUT /me')[0].body).toEqual({ isOnboarded: true }));
});
