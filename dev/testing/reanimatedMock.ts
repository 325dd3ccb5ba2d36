// Reanimated's own mock loads the whole library, which is a third of a screen test's modules.
import { useState } from 'react';
import { View } from 'react-native';

const identity = (value) => value;

const layoutAnimation = {
  delay: () => layoutAnimation,
  duration: () => layoutAnimation,
  reduceMotion: () => layoutAnimation,
  springify: () => layoutAnimation,
};

function createSharedValue(value) {
  const sharedValue = {
    value,
    get: () => sharedValue.value,
    set: (newValue) => void (sharedValue.value = newValue),
  };
  return sharedValue;
}

/** The part of Reanimated that the app uses. Every animation ends at once. */
module.exports = {
  __esModule: true,
  default: { View, createAnimatedComponent: identity },
  Easing: { ease: identity, linear: identity, sin: identity, inOut: identity, out: identity },
  FadeIn: layoutAnimation,
  FadeInDown: layoutAnimation,
  ZoomIn: layoutAnimation,
  ReduceMotion: { Never: 'never' },
  cancelAnimation: () => {},
  useAnimatedProps: (getProps) => getProps(),
  useAnimatedStyle: (getStyle) => getStyle(),
  useReducedMotion: () => false,
  useSharedValue: (value) => useState(() => createSharedValue(value))[0],
  withSequence: (...values) => values.at(-1),
  withTiming: identity,
};
