import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

/** Reads `text` to a screen reader whenever it changes. iOS has no live regions. */
export function useAnnouncement(text: string | undefined): void {
  useEffect(() => {
    if (text) AccessibilityInfo.announceForAccessibility(text);
  }, [text]);
}
