import { addDays } from 'date-fns/addDays';

import { addCalendarDays } from '@/engines/calendar/dates';
import type { Clock } from '@/services/clock/clock';
import { createDeviceClock } from '@/services/clock/deviceClock';

import type { SwitchesStore } from './switches';

/** The device clock moved by `dayOffset`. It also ticks when a switch changes. */
export function createShiftedClock(switches: SwitchesStore): Clock {
  const deviceClock = createDeviceClock();
  const getNow = (): Date => addDays(deviceClock.getNow(), switches.getState().dayOffset);
  return {
    getNow,
    getToday: () => addCalendarDays(deviceClock.getToday(), switches.getState().dayOffset),
    subscribe(listener) {
      const unsubscribeFromClock = deviceClock.subscribe(listener);
      const unsubscribeFromSwitches = switches.subscribe(listener);
      return () => {
        unsubscribeFromClock();
        unsubscribeFromSwitches();
      };
    },
  };
}
