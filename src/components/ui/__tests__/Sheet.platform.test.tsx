import { TrueSheet } from '@lodev09/react-native-true-sheet';
import { render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { SafeAreaInsetsContext } from 'react-native-safe-area-context';

import { Sheet } from '../Sheet';

function renderSheet() {
  render(
    <SafeAreaInsetsContext value={{ top: 0, right: 0, bottom: 0, left: 0 }}>
      <Sheet title="Sound" onClose={jest.fn()} />
    </SafeAreaInsetsContext>,
  );
  return screen.UNSAFE_getByType(TrueSheet).instance;
}

it('dismisses a presented sheet when it unmounts, unless the system does', () => {
  const nativeSheet = renderSheet();

  screen.unmount();

  expect(nativeSheet.dismiss).toHaveBeenCalledTimes(Platform.OS === 'ios' ? 1 : 0);
});

it('does not dismiss a sheet again that the user has dismissed', () => {
  const nativeSheet = renderSheet();
  nativeSheet.props.onWillDismiss();

  screen.unmount();

  expect(nativeSheet.dismiss).not.toHaveBeenCalled();
});
