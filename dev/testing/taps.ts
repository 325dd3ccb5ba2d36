import { fireEvent, screen } from '@testing-library/react-native';

let timestamp = 0;

/** Presses a button with a finger, `delayMs` after the previous tap. `pressControl` has no touch. */
export function tapControl(name: string | RegExp, { delayMs = 10_000, pageY = 0 } = {}) {
  timestamp += delayMs;
  const control = screen.getByRole('button', { name });
  fireEvent(control, 'pressIn', { nativeEvent: { pageX: 0, pageY, timestamp } });
  fireEvent.press(control);
}
