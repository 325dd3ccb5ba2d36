import { isBundledClip } from '@/catalog/coachCatalog';
import { getClipKey } from '@/engines/script/mediaKeys';
import type { Script } from '@/engines/script/script';
import type { Clips } from '@/engines/track/composeTrack';
import { isValidClip } from '@/engines/track/mp3';
import type { CachedFile } from '@/services/mediaCache/mediaCache';
import type { Runtime } from '@/stores/runtime';
import type { CoachVoice } from '@/types/coach';

import { loadMediaFiles, removeMediaFiles } from './mediaActions';

interface ClipSource {
  /** Differs for every content that the clip can have. */
  version: string;
  read(): Promise<Uint8Array | undefined>;
}

/** Deletes a file that is unreadable, truncated or in another format, so that it is fetched again. */
async function readCachedClip(runtime: Runtime, file: CachedFile): Promise<Uint8Array | undefined> {
  const content = await runtime.services.mediaCache.readBytes(file).catch(() => undefined);
  if (content?.length === file.size && isValidClip(content)) return content;
  await removeMediaFiles(runtime, (cachedFile) => cachedFile === file);
  return undefined;
}

function findClipSource(
  runtime: Runtime,
  clipId: string,
  voice: CoachVoice,
): ClipSource | undefined {
  const key = getClipKey(clipId, voice);
  if (isBundledClip(clipId)) {
    return { version: key, read: () => runtime.services.coachAudio.readBundledClip(clipId, voice) };
  }
  const file = runtime.media.getState().files[key];
  return file && { version: file.md5, read: () => readCachedClip(runtime, file) };
}

/**
 * Reads the script's clips that are on the device. They stay in memory until another script is
 * read, so that a change of the track reads only the new files.
 */
export async function readClips(runtime: Runtime, { clipIds, voice }: Script): Promise<Clips> {
  await loadMediaFiles(runtime);
  const previousContents = runtime.media.clipContents;
  const contents = new Map<string, Uint8Array>();
  const clips = new Map<string, Uint8Array>();
  await Promise.all(
    clipIds.map(async (clipId) => {
      const source = findClipSource(runtime, clipId, voice);
      const content = source && (previousContents.get(source.version) ?? (await source.read()));
      if (!content) return;
      contents.set(source.version, content);
      clips.set(clipId, content);
    }),
  );
  runtime.media.clipContents = contents;
  return clips;
}
