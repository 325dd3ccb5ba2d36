import { expect, test } from 'vitest';

import { clips, getClip } from './clips';
import { findStaleClips } from './textHashes';

test('every committed clip speaks its current text', () => {
  expect(findStaleClips(clips).map(({ id }) => id)).toEqual([]);
});

test('a clip whose text changed is stale', () => {
  const editedClip = { ...getClip('begin'), text: 'Off you go.' };
  expect(findStaleClips([editedClip])).toEqual([editedClip]);
});
