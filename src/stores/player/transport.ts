import type { TrackPlayer, TrackStatus } from '@/services/coachAudio/coachAudio';

/**
 * Play, pause and seek that take effect at once, whether or not a track is attached yet and while
 * an earlier seek is still pending. That is what makes fast repeated taps add up.
 */
export interface Transport {
  attach(track: TrackPlayer): void;
  /** Releases the track and keeps the position. */
  detach(): void;
  play(): void;
  pause(): void;
  seek(positionSeconds: number): void;
  receiveStatus(status: TrackStatus): void;
  /** Reads the track's status without waiting for its next event. */
  refresh(): void;
  getPositionSeconds(): number;
}

export function createTransport(onChange: (status: TrackStatus) => void): Transport {
  let track: TrackPlayer | undefined;
  let status: TrackStatus = { positionSeconds: 0, isPlaying: true };
  let seekTargetSeconds = 0;
  let pendingSeekCount = 0;

  function updateStatus(changes: Partial<TrackStatus>): void {
    status = { ...status, ...changes };
    onChange(status);
  }

  function receiveStatus({ positionSeconds, isPlaying }: TrackStatus): void {
    // A status from before a seek would undo it on screen, and could finish a skipped exercise.
    if (!track || pendingSeekCount > 0) return;
    // A player may round a seek down, which would land in the previous segment.
    updateStatus({ positionSeconds: Math.max(positionSeconds, seekTargetSeconds), isPlaying });
  }

  function refresh(): void {
    if (track) receiveStatus(track.getStatus());
  }

  function play(): void {
    try {
      track?.play();
    } catch {
      updateStatus({ isPlaying: false });
      return;
    }
    updateStatus({ isPlaying: true });
  }

  function pause(): void {
    track?.pause();
    updateStatus({ isPlaying: false });
  }

  function seek(positionSeconds: number): void {
    seekTargetSeconds = positionSeconds;
    if (track) {
      pendingSeekCount++;
      const settleSeek = (): void => {
        pendingSeekCount--;
        refresh();
      };
      track.seek(positionSeconds).then(settleSeek, settleSeek);
    }
    updateStatus({ positionSeconds });
  }

  return {
    attach(newTrack) {
      track = newTrack;
      if (status.positionSeconds > 0) seek(status.positionSeconds);
      if (status.isPlaying) play();
    },
    detach() {
      track?.release();
      track = undefined;
    },
    play,
    pause,
    seek,
    receiveStatus,
    refresh,
    getPositionSeconds: () => status.positionSeconds,
  };
}
