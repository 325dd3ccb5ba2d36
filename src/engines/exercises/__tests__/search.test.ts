import { catalog } from '@/catalog/catalog';
import type { Area } from '@/types/catalog';

import { searchExercises } from '../search';

function searchIds(text: string, area?: Area) {
  return searchExercises({ text, area }, catalog).map((exercise) => exercise.id);
}

describe('searchExercises', () => {
  it.each([
    ['  BIRD   dog ', 'bird-dog'],
    ['bird-dog', 'bird-dog'],
    ['birddog', 'bird-dog'],
    ['dog bird', 'bird-dog'],
    ['bird d', 'bird-dog'],
    ['cat cow', 'cat-cow'],
    ['cat–cow', 'cat-cow'],
    ['cat/cow', 'cat-cow'],
    ['childs pose', 'childs-pose'],
    ['Child’s pose', 'childs-pose'],
    ['child pose', 'childs-pose'],
    ['box pushups', 'box-push-up'],
    ['mer maid', 'mermaid'],
    ['clâms', 'clam'],
  ])('finds the exercise first for "%s"', (text, expected) => {
    expect(searchIds(text)[0]).toBe(expected);
  });

  it('case 47: finds the exercises of an area by its name', () => {
    const expectedIds = catalog.exercises
      .filter(({ areas }) => areas.includes('belly'))
      .map(({ id }) => id);

    expect(searchIds('belly').sort()).toEqual(expectedIds.sort());
  });

  it('case 47: finds the Hundred by "100"', () => {
    expect(searchIds('100').sort()).toEqual(['hundred', 'hundred-prep']);
  });

  it('lists a match of the name before a match of the area', () => {
    expect(searchIds('back').slice(0, 2)).toEqual(['half-roll-back', 'kneeling-lean-back']);
  });

  it('finds every exercise by its own name', () => {
    const missing = catalog.exercises.filter(({ id, name }) => !searchIds(name).includes(id));

    expect(missing).toEqual([]);
  });

  it('lists names that start with the text first', () => {
    expect(searchIds('hundred')).toEqual(['hundred-prep', 'hundred']);
  });

  it('lists all exercises alphabetically for blank text', () => {
    const names = searchExercises({ text: ' ' }, catalog).map(({ name }) => name);

    expect(names).toEqual(
      catalog.exercises
        .map(({ name }) => name)
        .sort((first, second) => first.localeCompare(second, 'en')),
    );
  });

  it('combines the text with the area', () => {
    expect(searchIds('bridge', 'belly')).toEqual(['marching-bridge']);
  });

  it.each(['burpee', 'ridge', 'планка'])('returns no exercise for "%s"', (text) => {
    expect(searchIds(text)).toEqual([]);
  });
});
