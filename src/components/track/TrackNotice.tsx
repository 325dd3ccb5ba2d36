import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import { useVideoFile } from '@/components/media/useVideoFile';
import type { TrackSession } from '@/stores/track/trackSession';
import type { TrackState } from '@/stores/track/trackState';
import type { Exercise } from '@/types/catalog';

import { NoticeBanner, type NoticeKind, type NoticeWording } from './NoticeBanner';

interface TrackNoticeProps {
  session: TrackSession;
  exercise: Exercise;
  wording: NoticeWording;
}

function findNoticeKind(state: TrackState, hasVideo: boolean): NoticeKind | undefined {
  const { phase, missingCues, positionSeconds, isFetchingMedia } = state;
  if (phase === 'preparing' || phase === 'ended') return undefined;
  if (phase !== 'ready') return phase;
  // Later clips may still arrive in time, so only a cue that was due is worth a notice.
  const hasMissedCue = missingCues.some((cue) => cue.startSeconds <= positionSeconds);
  if (hasMissedCue) return isFetchingMedia ? 'lateVoice' : 'noVoice';
  return hasVideo || isFetchingMedia ? undefined : 'noVideo';
}

export function TrackNotice({ session, exercise, wording }: TrackNoticeProps): ReactElement | null {
  const { uri } = useVideoFile(exercise);
  const kind = useStore(session.store, (state) => findNoticeKind(state, uri !== undefined));
  return kind ? <NoticeBanner kind={kind} wording={wording} controls={session} /> : null;
}
