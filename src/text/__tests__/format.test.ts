import { catalog } from '@/catalog/catalog';
import { formatAreas, formatCount, formatSets } from '@/text/format';
import { formatUpcomingDate } from '@/text/formatDate';

it.each([
  [0, '0 days'],
  [1, '1 day'],
  [3000, '3,000 days'],
])('formatCount writes %i as %s', (count, expectedText) => {
  expect(formatCount(count, 'day')).toBe(expectedText);
});

it.each([
  [['back'], 'Back'],
  [['thighs', 'glutes'], 'Glutes and thighs'],
  [['belly', 'arms', 'back'], 'Belly, arms and back'],
  [['belly', 'arms', 'back', 'glutes'], 'Full body'],
])('formatAreas writes %j as %s', (areas, expectedText) => {
  expect(formatAreas(areas)).toBe(expectedText);
});

it.each([
  ['bridge', 8, 1, '8 reps'],
  ['clam', 8, 3, '3 sets of 8 reps each side'],
  ['forearm-plank', 20, 1, '20 sec'],
])('formatSets writes %s, amount %i, %i sets as %s', (exerciseId, amount, sets, expectedText) => {
  expect(formatSets(catalog.getExercise(exerciseId), { amount, sets })).toBe(expectedText);
});

it.each([
  ['2027-01-13', 'today'],
  ['2027-01-14', 'tomorrow'],
  ['2027-01-19', 'on Tuesday'],
  ['2027-01-20', 'on 20 January'],
])('formatUpcomingDate writes %s, seen from 13 January, as %s', (date, expectedText) => {
  expect(formatUpcomingDate(date, '2027-01-13')).toBe(expectedText);
});
