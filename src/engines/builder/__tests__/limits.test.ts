import { catalog } from '@/catalog/catalog';
import { getSetSeconds, getWorkoutSeconds } from '@/engines/workout/durations';
import { AREAS } from '@/types/catalog';
import { playProgramme } from '@dev/testing/playProgramme';
import { createUser } from '@dev/testing/programmeFixtures';

import { buildWorkout } from '../buildWorkout';

const POSITIONS = ['supine', 'sideLying', 'prone', 'allFours', 'seated'];
const ROLES = ['warmUp', 'main', 'coolDown'];

const WORKOUTS = [['belly'], ['arms'], ['back', 'posture'], ['glutes', 'thighs'], [...AREAS]]
  .flatMap((areas) =>
    [10, 20].flatMap((sessionMinutes) =>
      ['justRight', 'tooEasy'].map((rating) =>
        playProgramme(createUser({ goal: 'belly', areas, sessionMinutes, sessionsPerWeek: 4 }), [
          rating,
        ]),
      ),
    ),
  )
  .flatMap(({ states }) => states)
  .map(({ plan: { nextWorkout }, user }) => {
    const items = nextWorkout.exercises.map((item) => ({
      ...catalog.getExercise(item.exerciseId),
      ...item,
    }));
    return {
      items,
      mains: items.filter((item) => item.role === 'main'),
      mobility: items.filter((item) => item.role !== 'main'),
      minutes: user.answers.sessionMinutes,
      isLight: nextWorkout.name.effort === 'light',
      training: user.training,
    };
  });

const isFlexion = (item) => item?.role === 'main' && item.spine === 'flexion';
const isSorted = (values) => values.slice(1).every((value, index) => values[index] <= value);
const countBy = (items, key, value) => items.filter((item) => item[key] === value).length;
/** A repeat keeps the sets that it had before "Too easy", whatever the effort. */
const hasOwnSets = ({ training }) => training.recentWorkouts[0]?.rating !== 'tooEasy';

const RULES = {
  'lists each exercise once': ({ items }) =>
    new Set(items.map(({ id }) => id)).size === items.length,
  'is ordered by role': ({ items }) => isSorted(items.map(({ role }) => ROLES.indexOf(role))),
  'orders the main exercises by position, then difficulty': ({ mains }) =>
    isSorted(mains.map((item) => POSITIONS.indexOf(item.position) * 10 + item.difficulty)),
  'ends its warm-ups with the supine ones': ({ items }) =>
    isSorted(
      items
        .filter(({ role }) => role === 'warmUp')
        .map((item) => Number(item.position === 'supine')),
    ),
  'stays within the number of exercises': ({ items, minutes }) => items.length <= 6 + 0.6 * minutes,
  'limits the changes of position': ({ items, minutes }) =>
    items.slice(1).filter((item, index) => item.position !== items[index].position).length <=
    (minutes === 10 ? 4 : 5),
  'has no main exercise with a long set when it is light': ({ mains, isLight }) =>
    !isLight || mains.every((item) => getSetSeconds(item, item.amount) <= 80),
  'keeps warm-ups and cool-downs to their share': ({ mobility, minutes, isLight }) =>
    getWorkoutSeconds(mobility, catalog, 'normal') - 6 <= minutes * 60 * (isLight ? 0.45 : 0.25) ||
    mobility.length === 2,
  'has loaded flexion only with an extension': ({ items }) =>
    !items.some(isFlexion) || items.some((item) => item.spine === 'extension'),
  'has at most two loaded flexions in a row': ({ items }) =>
    !items.some((_, index) => [0, 1, 2].every((offset) => isFlexion(items[index + offset]))),
  'limits the number of loaded flexions': ({ items, minutes }) =>
    items.filter(isFlexion).length <= (minutes === 10 ? 3 : 4),
  'limits the exercises on the wrists': ({ mains, minutes }) =>
    mains.filter((item) => item.cautions.includes('wrists')).length <= (minutes === 10 ? 2 : 3),
  'has at most two steps of one progression': ({ mains }) =>
    mains.every((item) => countBy(mains, 'progressionId', item.progressionId) <= 2),
  'has at most four main exercises in a position other than supine': ({ mains }) =>
    POSITIONS.slice(1).every((position) => countBy(mains, 'position', position) <= 4),
  'gives an unknown or demanding exercise at most two sets': ({ mains, training }) =>
    mains.every((item) => item.sets <= (item.id in training.points && item.difficulty < 4 ? 3 : 2)),
  'plays a warm-up or cool-down twice only when it is light': (workout) =>
    !hasOwnSets(workout) || workout.mobility.every(({ sets }) => sets <= (workout.isLight ? 2 : 1)),
  'adds a set only within the work limit': (workout) =>
    !hasOwnSets(workout) ||
    workout.items.every(
      (item) =>
        item.sets === 1 ||
        item.sets * getSetSeconds(item, item.amount) <= (workout.isLight ? 80 : 130),
    ),
  'keeps to difficulty 1 and 2 when it is light': ({ items, isLight }) =>
    !isLight || items.every((item) => item.difficulty <= 2),
  'starts its main exercises supine and gently': ({ mains }) =>
    mains.some((item) => item.position === 'supine' && item.difficulty <= 2 && !isFlexion(item)),
};

describe('every plan workout', () => {
  it.each(Object.entries(RULES))('%s', (_, isSatisfied) => {
    const violations = WORKOUTS.filter((workout) => !isSatisfied(workout));

    expect(violations.map(({ items }) => items.map(({ id }) => id).join()).slice(0, 3)).toEqual([]);
  });
});

describe('required exercises', () => {
  function listAccepted(ids, minutes) {
    const requiredChoices = ids.map((id) => [catalog.getExercise(id)]);
    const request = { areas: AREAS, minutes, effort: 'normal', pace: 'normal', requiredChoices };
    const { exercises } = buildWorkout(request, createUser());
    return ids.filter((id) => exercises.some((item) => item.exerciseId === id));
  }

  it.each([
    ['on the wrists', ['box-push-up', 'bird-dog', 'knee-hover']],
    ['with loaded flexion', ['chest-lift', 'half-roll-back', 'hundred', 'spine-stretch-forward']],
    ['of one progression', ['bridge', 'bridge-hold', 'marching-bridge']],
    ['with loaded flexion in a row', ['hundred', 'roll-up', 'scissors']],
    ['in one position', ['baby-swan', 'dart', 'prone-leg-lift', 'prone-arm-lift', 'forearm-plank']],
  ])('are refused past the limit for exercises %s', (_, ids) => {
    expect(listAccepted(ids, 10)).toEqual(ids.slice(0, -1));
  });
});
