import type { TrackPlayer, TrackStatus } from '@/services/coachAudio/coachAudio';

export interface TransportStatus extends TrackStatus {
  /** The time that has really been played: a seek adds nothing, and a replay counts again. */
  playedSeconds: number;
}

/**
 * Play, pause and seek that take effect at once, whether or not a track is attached yet and while
 * an earlier seek is still pending. That is what makes fast repeated taps add up.
 */
export interface Transport {
  attach(track: TrackPlayer): void;
  /** Keeps the position, and whether to play, for the next `attach`. */
  detach(): void;
  play(): void;
  pause(): void;
  seek(positionSeconds: number): void;
  receiveStatus(status: TrackStatus): void;
  /** Reads the track's status without waiting for its next event. */
  refresh(): void;
}

export function createTransport(onChange: (status: TransportStatus) => void): Transport {
  let track: TrackPlayer | undefined;
  let status: TransportStatus = { positionSeconds: 0, playedSeconds: 0, isPlaying: true };
  let seekTargetSeconds = 0;
  let pendingSeekCount = 0;

  function updateStatus(changes: Partial<TransportStatus>): void {
    status = { ...status, ...changes };
    onChange(status);
  }

  function receiveStatus(received: TrackStatus): void {
    // A status from before a seek would undo it on screen, and could finish a skipped exercise.
    if (!track || pendingSeekCount > 0) return;
    // A player may round a seek down, which would land in the previous segment.
    const positionSeconds = Math.max(received.positionSeconds, seekTargetSeconds);
    const advanceSeconds = Math.max(0, positionSeconds - status.positionSeconds);
    updateStatus({
      positionSeconds,
      playedSeconds: status.playedSeconds + advanceSeconds,
      isPlaying: received.isPlaying,
    });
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
      seekTargetSeconds = status.positionSeconds;
      if (status.positionSeconds > 0) seek(status.positionSeconds);
      if (status.isPlaying) play();
      else pause();
    },
    detach() {
      track = undefined;
    },
    play,
    pause,
    seek,
    receiveStatus,
    refresh,
  };
}
