import { fireEvent, screen } from '@testing-library/react-native';

/** Waits for a button and presses it. Of several with one name, the last is in the topmost sheet. */
export async function pressButton(name) {
  fireEvent.press((await screen.findAllByRole('button', { name })).at(-1));
}
