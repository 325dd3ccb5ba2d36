import { getMinSeconds } from '../workoutRules';
import { createContext } from './planFixtures';

test('the minimum duration is 85% of the session length', () => {
  expect(getMinSeconds(createContext({ sessionMinutes: 10 }).answers)).toBe(510);
});
