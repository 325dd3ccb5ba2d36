import { useEffect, useState } from 'react';
import { AppState } from 'react-native';

import { useRuntime } from '@/hooks/useRuntime';
import type { SamplePlayer, SampleSource } from '@/services/coachAudio/coachAudio';

/** Plays each new `source` object once, until it changes, the app is left or the screen closes. */
export function useSample(source: SampleSource | undefined, volume: number): void {
  const { coachAudio } = useRuntime().services;
  const [player, setPlayer] = useState<SamplePlayer>();

  useEffect(() => {
    if (!source) return undefined;
    const playerPromise = coachAudio.openSample(source);
    let isStopped = false;
    function stopSample(): void {
      if (isStopped) return;
      isStopped = true;
      setPlayer(undefined);
      void playerPromise.then((openedPlayer) => openedPlayer.release());
    }
    void playerPromise.then((openedPlayer) => {
      if (!isStopped) setPlayer(openedPlayer);
    });
    const subscription = AppState.addEventListener('change', stopSample);
    return () => {
      subscription.remove();
      stopSample();
    };
  }, [coachAudio, source]);

  useEffect(() => player?.play(volume), [player, volume]);
}
