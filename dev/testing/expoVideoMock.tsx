import { useState } from 'react';
import { View } from 'react-native';

const LOOP_SECONDS = 3;

/** Models the part of expo-video's player that the app uses. Every source loads. */
function createVideoPlayer() {
  const listeners = { statusChange: new Set(), timeUpdate: new Set() };
  return {
    uri: undefined,
    playing: false,
    currentTime: 0,
    duration: 0,
    play() {
      this.playing = true;
    },
    pause() {
      this.playing = false;
    },
    async replaceAsync({ uri }) {
      await Promise.resolve();
      Object.assign(this, { uri, currentTime: 0, duration: LOOP_SECONDS });
      listeners.statusChange.forEach((listener) => listener({ status: 'readyToPlay' }));
    },
    addListener(eventName, listener) {
      listeners[eventName].add(listener);
      return { remove: () => listeners[eventName].delete(listener) };
    },
    /** Plays for `seconds`. Like iOS, it loses `loopGapSeconds` to a seek at the end of each loop. */
    advance(seconds, loopGapSeconds) {
      this.currentTime += seconds;
      if (this.currentTime >= this.duration + loopGapSeconds) {
        this.currentTime -= this.duration + loopGapSeconds;
      }
      listeners.timeUpdate.forEach((listener) => listener({ currentTime: this.currentTime }));
    },
  };
}

export function useVideoPlayer(_, configurePlayer) {
  const [player] = useState(() => {
    const newPlayer = createVideoPlayer();
    configurePlayer(newPlayer);
    return newPlayer;
  });
  return player;
}

/** A test reads the player from `screen.getByTestId('video').props.player`. */
export function VideoView(props) {
  return <View testID="video" {...props} />;
}
