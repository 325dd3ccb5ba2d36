import { expect, test } from 'vitest';

import { countWordErrors, splitWords } from './wordErrors';

test('splitWords ignores case, punctuation and hyphens', () => {
  expect(splitWords('Child’s pose, side-lying.')).toEqual(["child's", 'pose', 'side', 'lying']);
});

test.each([
  ['lift your hips', 0],
  ['left your hips', 1],
  ['lift hips', 1],
  ['lift up your hips', 1],
  ['', 3],
])('countWordErrors of "%s" against "lift your hips" is %i', (transcript, errorCount) => {
  expect(countWordErrors(['lift', 'your', 'hips'], splitWords(transcript))).toBe(errorCount);
});
