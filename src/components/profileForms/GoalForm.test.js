import { screen } from '@testing-library/react-native';
import { buildUser } from '../../../test/builders/account';
import { renderScreen } from '../../../test/renderScreen';
import { GoalForm } from './GoalForm';

test('the date of a past race is not offered for the next one', async () => {
  const goal = { type: 'performance', targetDistance: '10k', raceDate: '2027-01-10' };

  await renderScreen(() => <GoalForm frame={{}} />, { user: buildUser({ goal }) });

  expect(await screen.findByText('No race planned yet')).toBeOnTheScreen();
});
