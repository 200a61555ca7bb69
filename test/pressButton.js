import { act, fireEvent, screen } from '@testing-library/react-native';

/** Waits for a button and presses it. Of several with one name, the last is in the topmost sheet. */
export async function pressButton(name) {
  const buttons = await screen.findAllByRole('button', { name });
  await act(async () => {
    fireEvent.press(buttons.at(-1));
  });
}
