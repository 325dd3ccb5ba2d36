import { catalog } from '@/catalog/catalog';

import { applyEasierRestart, shouldWelcomeBack } from '../welcomeBack';
import { createProgression, createProgressionAtLimit } from './planFixtures';

describe('shouldWelcomeBack', () => {
  it.each([
    ['13 days into a plan without a workout', { planStartDate: '2027-01-19' }, false],
    ['14 days into a plan without a workout', { planStartDate: '2027-01-18' }, true],
    ['13 days after a workout', { lastWorkoutDate: '2027-01-19' }, false],
    ['14 days after a workout', { lastWorkoutDate: '2027-01-18' }, true],
    [
      'after an answer in this break',
      { lastWorkoutDate: '2027-01-01', answeredDate: '2027-01-15' },
      false,
    ],
    [
      'in the break that follows an answer',
      { lastWorkoutDate: '2027-01-15', answeredDate: '2027-01-15' },
      true,
    ],
  ])('decides %s', (_, dates, expected) => {
    expect(shouldWelcomeBack({ today: '2027-02-01', planStartDate: '2026-12-01', ...dates })).toBe(
      expected,
    );
  });
});

describe('applyEasierRestart', () => {
  it('lowers an amount by 20%, rounded down', () => {
    const progression = createProgression({ amounts: { bridge: 16 } });

    expect(applyEasierRestart(progression, catalog).amounts.bridge).toBe(12);
  });

  it('keeps amounts that are at their minimum', () => {
    const progression = createProgressionAtLimit('minAmount');

    expect(applyEasierRestart(progression, catalog)).toEqual(progression);
  });

  it('resets the streaks', () => {
    const progression = createProgression({ justRightStreak: 1, limitStreaks: { bridge: 2 } });

    const { justRightStreak, limitStreaks } = applyEasierRestart(progression, catalog);

    expect([justRightStreak, limitStreaks]).toEqual([0, {}]);
  });
});
