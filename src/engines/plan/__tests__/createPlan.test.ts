import { createPlan, regenerateRotation } from '../createPlan';
import { createContext, createTestPlan, TODAY } from './planFixtures';

describe('createPlan', () => {
  it('acceptance check 1: estimates 9 weeks for a returning user with 3 sessions a week', () => {
    const context = createContext({
      areas: ['glutes', 'thighs'],
      sessionsPerWeek: 3,
      level: 'returning',
    });

    expect(createTestPlan(context).estimatedGoalDate).toBe('2027-03-15');
  });

  it('spreads the week days from the start date by default', () => {
    expect(createTestPlan(createContext()).weekDays).toEqual([1, 3, 5]);
  });

  it('keeps the given week days', () => {
    const options = { id: 'plan-1', profileId: 'profile-1', startDate: TODAY, weekDays: [2, 4, 6] };

    expect(createPlan(options, createContext()).weekDays).toEqual([2, 4, 6]);
  });

  it('returns equal plans for equal inputs', () => {
    expect(createTestPlan(createContext())).toEqual(createTestPlan(createContext()));
  });
});

describe('regenerateRotation', () => {
  const context = createContext();
  const plan = { ...createTestPlan(context), completedWorkoutCount: 4 };

  it('keeps the position in the rotation', () => {
    expect(regenerateRotation(plan, context).completedWorkoutCount).toBe(4);
  });

  it('discards the pinned workout', () => {
    const pinnedWorkout = { workoutNumber: 4, exercises: plan.rotation[4] };

    expect(regenerateRotation({ ...plan, pinnedWorkout }, context).pinnedWorkout).toBeUndefined();
  });
});
