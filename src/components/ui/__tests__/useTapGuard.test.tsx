import { act, render, renderHook, screen } from '@testing-library/react-native';

import { tapControl } from '@dev/testing/taps';

import { Button } from '../Button';
import { useSheetTapGuard } from '../useTapGuard';

const onFirstPress = jest.fn();
const onSecondPress = jest.fn();

beforeEach(() => {
  jest.useFakeTimers();
  jest.clearAllMocks();
});

function renderTwoButtons() {
  render(
    <>
      <Button title="First" onPress={onFirstPress} />
      <Button title="Second" onPress={onSecondPress} />
    </>,
  );
}

it('case 41: ignores a second tap that lands on another control', () => {
  renderTwoButtons();

  tapControl('First');
  tapControl('Second', { delayMs: 150 });

  expect(onSecondPress).not.toHaveBeenCalled();
});

it('case 41: ignores a second tap in the sheet that the first opened, whatever its position', () => {
  renderTwoButtons();
  tapControl('First');
  renderHook(useSheetTapGuard);
  renderTwoButtons();

  tapControl('Second', { delayMs: 150, pageY: 300 });

  expect(onSecondPress).not.toHaveBeenCalled();
});

it.each([
  [399, false],
  [400, true],
])('reports after %i ms that a sheet can be dismissed: %s', (elapsedMs, expected) => {
  const { result } = renderHook(useSheetTapGuard);

  act(() => jest.advanceTimersByTime(elapsedMs));

  expect(result.current).toBe(expected);
});

it('ignores a second tap on a control that the first gave another label', () => {
  render(<Button title="Tick day 5" onPress={onFirstPress} />);
  tapControl('Tick day 5');
  screen.rerender(<Button title="Tick day 6" onPress={onSecondPress} />);

  tapControl('Tick day 6', { delayMs: 150 });

  expect(onSecondPress).not.toHaveBeenCalled();
});

it('counts every quick tap on the same control', () => {
  renderTwoButtons();

  tapControl('First');
  tapControl('First', { delayMs: 80 });
  tapControl('First', { delayMs: 80 });

  expect(onFirstPress).toHaveBeenCalledTimes(3);
});

it.each([
  ['somewhere else', { delayMs: 150, pageY: 60 }],
  ['after the double-tap time', { delayMs: 400 }],
])('counts a tap on another control %s', (_, options) => {
  renderTwoButtons();

  tapControl('First');
  tapControl('Second', options);

  expect(onSecondPress).toHaveBeenCalledTimes(1);
});
