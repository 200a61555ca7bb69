import { screen } from '@testing-library/react-native';
import { renderScreen } from '../../test/renderScreen';

test('a render error is reported and replaced by a notice', async () => {
  const renderError = new Error('render failed');
  jest.spyOn(console, 'error').mockImplementation(() => {});

  const { services } = await renderScreen(() => {
    throw renderError;
  });

  expect(screen.getByText('This screen stopped working')).toBeOnTheScreen();
  expect(services.crashReports.errors).toEqual([renderError]);
});
