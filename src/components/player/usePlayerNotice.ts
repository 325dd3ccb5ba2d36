import { useVideoFile } from '@/components/media/useVideoFile';
import type { NoticeKind } from '@/components/track/NoticeBanner';
import type { Cue } from '@/engines/script/cue';
import type { PlayerState } from '@/stores/player/playerState';

import { usePlayerState } from './usePlayer';

function isInstruction({ kind }: Cue): boolean {
  return kind === 'name' || kind === 'setUp';
}

function findNoticeKind(state: PlayerState, hasVideo: boolean): NoticeKind | undefined {
  const { phase, segment, missingCues, isFetchingMedia } = state;
  if (phase === 'downloading' || phase === 'diskFull' || phase === 'failed') return phase;
  const { item } = segment;
  if (!item || phase !== 'ready') return undefined;
  const lacksInstructions = missingCues.some(
    (cue) =>
      isInstruction(cue) &&
      item.startSeconds <= cue.startSeconds &&
      cue.startSeconds < item.endSeconds,
  );
  if (lacksInstructions) return isFetchingMedia ? 'lateVoice' : 'noVoice';
  return hasVideo || isFetchingMedia ? undefined : 'noVideo';
}

/** Returns why the workout is waiting, or what the current exercise is playing without. */
export function usePlayerNotice(): NoticeKind | undefined {
  const { uri } = useVideoFile(usePlayerState((state) => state.segment.item?.exercise));
  return usePlayerState((state) => findNoticeKind(state, uri !== undefined));
}
