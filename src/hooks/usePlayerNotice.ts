import { useMedia } from './useMedia';
import { usePlayerController, usePlayerState } from './usePlayer';

export type PlayerNoticeKind = 'downloading' | 'diskFull' | 'failed' | 'noVideo' | 'noVoice';

/** Returns why the workout is waiting, or what the current exercise is playing without. */
export function usePlayerNotice(): PlayerNoticeKind | undefined {
  const { clipIds } = usePlayerController().timeline;
  const exercise = usePlayerState((state) => state.segment.item?.exercise);
  const missingMedia = useMedia(({ files }) => {
    if (!exercise) return undefined;
    if (!files[exercise.demoVideoKey]) return 'noVideo';
    const voiceKeys = [exercise.nameAudioKey, exercise.cueAudioKey];
    return voiceKeys.some((key) => clipIds.includes(key) && !files[key]) ? 'noVoice' : undefined;
  });

  return usePlayerState(({ phase, isFetchingMedia }) => {
    if (phase === 'downloading' || phase === 'diskFull' || phase === 'failed') return phase;
    return isFetchingMedia ? undefined : missingMedia;
  });
}
