import { catalog } from '@/catalog/catalog';
import { createUser } from '@dev/testing/programmeFixtures';

import { createItem } from '../items';
import { orderItems } from '../order';
import { dropUnbalancedFlexion } from '../spineBalance';

const createItems = (ids) => ids.map((id) => createItem(catalog.getExercise(id), 1, createUser()));
const listIds = (items) => items.map((item) => item.exercise.id);

it('orders warm-ups to end supine, and cool-downs to start where the main exercises end', () => {
  const expected = [
    'cat-cow',
    'chin-nod',
    'bridge',
    'bird-dog',
    'childs-pose',
    'sphinx-stretch',
    'knee-sways',
  ];

  expect(listIds(orderItems(createItems([...expected].reverse())))).toEqual(expected);
});

it.each([
  [['bridge', 'chest-lift'], ['bridge']],
  [
    ['chest-lift', 'hundred', 'roll-up', 'dart'],
    ['chest-lift', 'hundred', 'dart'],
  ],
])('drops the unbalanced flexion of %j', (ids, expected) => {
  expect(listIds(dropUnbalancedFlexion(createItems(ids)))).toEqual(expected);
});
