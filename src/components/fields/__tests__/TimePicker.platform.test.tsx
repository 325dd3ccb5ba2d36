import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { createElement, use } from 'react';
import { Platform } from 'react-native';

import { TimePickerContext } from '../TimePicker';

const PICKED_INSTANT = new Date('2027-01-13T07:05');

function DefaultTimePicker({ onChange }) {
  return createElement(use(TimePickerContext), { label: 'Time', time: '18:00', onChange });
}

const TIME_PICKERS = {
  ios: () => fireEvent(screen.getByLabelText('Time'), 'valueChange', {}, PICKED_INSTANT),
  android() {
    DateTimePickerAndroid.open.mockImplementation(({ onValueChange }) =>
      onValueChange({}, PICKED_INSTANT),
    );
    fireEvent.press(screen.getByRole('button', { name: 'Time, 18:00' }));
  },
};

it(`case 71: reports the time chosen with the system's picker on ${Platform.OS}`, () => {
  const onChange = jest.fn();
  render(<DefaultTimePicker onChange={onChange} />);

  TIME_PICKERS[Platform.OS]();

  expect(onChange).toHaveBeenCalledWith('07:05');
});
