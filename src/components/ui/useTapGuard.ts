import { useId, useLayoutEffect, useRef, useState } from 'react';
import type { GestureResponderEvent } from 'react-native';

/** Two touches make a double tap when they start this close in time and position. */
const DOUBLE_TAP_MS = 400;
const DOUBLE_TAP_DISTANCE = 32;

interface Tap {
  /** The control's instance and label, since a control with another label does something else. */
  controlKey: string;
  pageX: number;
  pageY: number;
  timestamp: number;
}

/** The latest tap that pressed a control, on any screen or sheet. */
let lastTap: Tap | undefined;
/** A sheet has its own coordinates, so positions do not compare once one has opened or closed. */
let hasSheetChanged = false;

function isStrayTap(tap: Tap, previous: Tap): boolean {
  const distance = Math.hypot(tap.pageX - previous.pageX, tap.pageY - previous.pageY);
  return (
    tap.controlKey !== previous.controlKey &&
    Math.abs(tap.timestamp - previous.timestamp) < DOUBLE_TAP_MS &&
    (hasSheetChanged || distance < DOUBLE_TAP_DISTANCE)
  );
}

interface TapHandlers {
  onPressIn(event: GestureResponderEvent): void;
  onPress(): void;
}

/**
 * Returns handlers that ignore the second tap of a double tap when the first has put another
 * control under the finger. Repeated taps on one control all count, and so does every press by a
 * screen reader or keyboard, which has no touch.
 */
export function useTapGuard(label: string, onPress: () => void): TapHandlers {
  const controlId = useId();
  const tapRef = useRef<Tap>(undefined);
  return {
    onPressIn({ nativeEvent: { pageX, pageY, timestamp } }) {
      tapRef.current = { controlKey: controlId + label, pageX, pageY, timestamp };
    },
    onPress() {
      const tap = tapRef.current;
      tapRef.current = undefined;
      if (tap && lastTap && isStrayTap(tap, lastTap)) return;
      lastTap = tap;
      hasSheetChanged = false;
      onPress();
    },
  };
}

/** For a sheet. Returns false until a second tap can no longer land beside it and dismiss it. */
export function useSheetTapGuard(): boolean {
  const [isSettled, setIsSettled] = useState(false);
  useLayoutEffect(() => {
    hasSheetChanged = true;
    const timer = setTimeout(() => setIsSettled(true), DOUBLE_TAP_MS);
    return () => {
      hasSheetChanged = true;
      clearTimeout(timer);
    };
  }, []);
  return isSettled;
}
