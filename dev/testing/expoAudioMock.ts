import { Platform } from 'react-native';

/** How long a player buffers after a load or a seek. */
export const BUFFERING_MS = 20;

/** The state that expo-audio's native module shares between its players. */
export const audioModule = {
  players: [],
  mode: undefined,
  isActive: true,
  /** Android's audio focus. Another app's music resumes whenever it is abandoned. */
  hasFocus: false,
  focusAbandonCount: 0,
};

export function resetAudioModule() {
  Object.assign(audioModule, {
    players: [],
    isActive: true,
    hasFocus: false,
    focusAbandonCount: 0,
  });
}

/** iOS pauses every player when the output goes away. Android's players do not listen for that. */
export function unplugHeadphones() {
  if (Platform.OS === 'ios') audioModule.players.forEach((player) => player.pause());
}

function abandonUnusedFocus() {
  if (!audioModule.hasFocus || audioModule.players.some((player) => player.playing)) return;
  audioModule.hasFocus = false;
  audioModule.focusAbandonCount++;
}

/** Follows `AudioModule.kt` and `BaseAudioPlayer.kt`. Statuses arrive asynchronously, as events do. */
class FakeAudioPlayer {
  currentTime = 0;
  loop = false;
  volume = 1;
  lockScreen = undefined;
  playbackState = 'buffering';
  playsWhenReady = false;
  listeners = new Set();

  constructor(source, options) {
    this.options = options;
    this.replace(source);
  }
  get isLoaded() {
    return this.playbackState === 'ready';
  }
  get playing() {
    return this.isLoaded && this.playsWhenReady;
  }
  get paused() {
    return Platform.OS === 'ios' ? !this.playsWhenReady : !this.playing;
  }
  get currentStatus() {
    const { currentTime, playbackState, isLoaded, playing } = this;
    return { currentTime, playbackState, isLoaded, playing, error: null };
  }
  addListener(_, listener) {
    this.listeners.add(listener);
    return { remove: () => this.listeners.delete(listener) };
  }
  emitStatus(changes) {
    const status = { ...this.currentStatus, ...changes };
    setTimeout(() => this.listeners.forEach((listener) => listener(status)));
  }
  update(changes) {
    const wasPlaying = this.playing;
    Object.assign(this, changes);
    if (wasPlaying && !this.playing) abandonUnusedFocus();
    this.emitStatus();
  }
  bufferAt(currentTime) {
    this.update({ currentTime, playbackState: 'buffering' });
    setTimeout(() => this.update({ playbackState: 'ready' }), BUFFERING_MS);
  }
  play() {
    audioModule.hasFocus = true;
    this.update({ playsWhenReady: true });
  }
  pause() {
    this.update({ playsWhenReady: false });
  }
  async seekTo(seconds, ...tolerances) {
    this.seekTolerances = tolerances;
    // Only a new source prepares an idle player.
    if (this.playbackState !== 'idle') this.bufferAt(seconds);
  }
  replace(source) {
    this.source = source;
    this.bufferAt(0);
  }
  /** A command of the lock screen or a headset. It reaches this player only, and takes no focus. */
  receiveMediaCommand(command) {
    this.update(
      command === 'stop' ? { playbackState: 'idle' } : { playsWhenReady: command === 'play' },
    );
  }
  setActiveForLockScreen(_, metadata, options) {
    this.lockScreen = { ...metadata, ...options };
  }
  clearLockScreenControls() {
    this.lockScreen = undefined;
  }
  remove() {
    audioModule.players = audioModule.players.filter((player) => player !== this);
  }
  release() {
    this.isReleased = true;
  }
}

export function createAudioPlayer(source, options) {
  const player = new FakeAudioPlayer(source, options);
  audioModule.players.push(player);
  return player;
}

export async function setAudioModeAsync(mode) {
  audioModule.mode = mode;
}

export async function setIsAudioActiveAsync(isActive) {
  audioModule.isActive = isActive;
}
