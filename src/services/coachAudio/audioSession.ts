import {
  setAudioModeAsync,
  setIsAudioActiveAsync,
  type AudioPlayer,
  type InterruptionMode,
} from 'expo-audio';
import { Platform } from 'react-native';

function getInterruptionMode(keepsOtherAudio: boolean): InterruptionMode {
  // On iOS, expo-video rewrites the shared session to a mixing one on each play and pause.
  if (Platform.OS === 'ios') return 'mixWithOthers';
  // On Android, `mixWithOthers` takes no audio focus, so a call would not pause the track.
  return keepsOtherAudio ? 'duckOthers' : 'doNotMix';
}

/** Lets all players play on a locked or silenced phone. Android applies it at the next `play`. */
export function configureAudioSession(keepsOtherAudio: boolean): Promise<void> {
  // Omitted fields are reset, so each one is passed.
  return setAudioModeAsync({
    playsInSilentMode: true,
    shouldPlayInBackground: true,
    allowsRecording: false,
    interruptionMode: getInterruptionMode(keepsOtherAudio),
  });
}

export function deactivateAudioSession(): void {
  // On Android this call would disable all later playback. On iOS it rejects while a video
  // still uses the session, which then has to stay active anyway.
  if (Platform.OS === 'ios') setIsAudioActiveAsync(false).catch(() => undefined);
}

export function releasePlayer(player: AudioPlayer): void {
  player.pause();
  // `release` alone leaves the player in Android's registry, which resumes it after a call.
  player.remove();
  player.release();
}
