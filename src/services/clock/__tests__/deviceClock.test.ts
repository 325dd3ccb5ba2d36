import { createDeviceClock } from '../deviceClock';

describe('createDeviceClock', () => {
  beforeEach(() => jest.useFakeTimers({ now: new Date('2027-12-31T23:59:20') }));

  it('calls its listener exactly at midnight, with the new date readable', () => {
    const clock = createDeviceClock();
    const dates = [];
    clock.subscribe(() => dates.push(clock.getToday()));

    jest.advanceTimersByTime(40_000);

    expect(dates).toEqual(['2028-01-01']);
  });

  it('stops calling a listener that has unsubscribed', () => {
    const listener = jest.fn();
    const unsubscribe = createDeviceClock().subscribe(listener);

    unsubscribe();
    jest.advanceTimersByTime(120_000);

    expect(listener).not.toHaveBeenCalled();
  });
});
