import { catalog } from '@/catalog/catalog';
import { DEFAULT_TRAINING } from '@/types/training';

import { applyEasierRestart, shouldWelcomeBack } from '../easierRestart';

describe('shouldWelcomeBack', () => {
  it.each([
    ['13 days into a plan without an active day', { planStartDate: '2027-01-19' }, false],
    ['14 days into a plan without an active day', { planStartDate: '2027-01-18' }, true],
    ['13 days after an active day', { lastActiveDate: '2027-01-19' }, false],
    ['14 days after an active day', { lastActiveDate: '2027-01-18' }, true],
    [
      'after an answer in this break',
      { lastActiveDate: '2027-01-01', answeredDate: '2027-01-15' },
      false,
    ],
    [
      'in the break that follows an answer',
      { lastActiveDate: '2027-01-15', answeredDate: '2027-01-15' },
      true,
    ],
  ])('decides %s', (_, dates, expected) => {
    expect(shouldWelcomeBack({ today: '2027-02-01', planStartDate: '2026-12-01', ...dates })).toBe(
      expected,
    );
  });
});

describe('applyEasierRestart', () => {
  it.each([
    [16, 12],
    [9, 8],
    [6, 6],
  ])('changes a bridge, whose base is 8, from %i to %i', (bridge, expected) => {
    const training = { ...DEFAULT_TRAINING, amounts: { bridge } };

    expect(applyEasierRestart(training, catalog).amounts).toEqual({ bridge: expected });
  });
});
