import { getClipKey, getMusicKey } from '@/engines/script/mediaKeys';
import type { Script } from '@/engines/script/script';
import type { Timeline } from '@/engines/workout/timeline';
import type { Exercise } from '@/types/catalog';
import type { MusicChoice } from '@/types/coach';
import type { ThemeName } from '@/types/theme';

import { isBundledClip } from './coachCatalog';

export function getVideoKey({ id, demoVideoKey }: Exercise, themeName: ThemeName): string {
  return themeName === 'dark' ? `${id}.dark.mp4` : demoVideoKey;
}

export function listVideoKeys({ items }: Timeline, themeName: ThemeName): string[] {
  return items.map(({ exercise }) => getVideoKey(exercise, themeName));
}

/** Returns the media keys of those clips that are not bundled. */
export function listClipKeys({ clipIds, voice }: Pick<Script, 'clipIds' | 'voice'>): string[] {
  return clipIds.filter((clipId) => !isBundledClip(clipId)).map((id) => getClipKey(id, voice));
}

export function findMusicKey(music: MusicChoice): string | undefined {
  return music === 'off' || music === 'own' ? undefined : getMusicKey(music);
}

export function listMusicKeys(music: MusicChoice): string[] {
  const key = findMusicKey(music);
  return key ? [key] : [];
}
