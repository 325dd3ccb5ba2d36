import { catalog } from '@/catalog/catalog';

import { createSlot } from '../slots';
import { applyDaySwaps, applyPreferences } from '../substitution';
import { createContext, TODAY } from './planFixtures';

const CLAM_SLOT = createSlot(catalog.getExercise('clam'));

test('an excluded exercise is replaced by the most similar allowed one', () => {
  const context = createContext({}, { cautions: ['shoulders'] });

  const [slot] = applyPreferences([CLAM_SLOT], ['glutes'], context);

  expect(slot.exercise.id).toBe('side-lying-leg-lift');
});

test('a day swap is ignored once its replacement has a chosen caution', () => {
  const daySwaps = { date: TODAY, replacements: { clam: 'donkey-kick' } };
  const context = createContext({}, { cautions: ['wrists'], daySwaps });

  expect(applyDaySwaps([CLAM_SLOT], TODAY, context)).toEqual([CLAM_SLOT]);
});
