import { useFocusEffect } from 'expo-router';
import { useCallback } from 'react';
import { BackHandler } from 'react-native';

/** Calls `onBack` instead of navigating when Android's Back is used on the focused screen. */
export function useSystemBack(onBack: () => void): void {
  const subscribeToBack = useCallback(() => {
    function handleBackPress(): boolean {
      onBack();
      // True stops the event before it reaches the navigator.
      return true;
    }
    const listener = BackHandler.addEventListener('hardwareBackPress', handleBackPress);
    return () => listener.remove();
  }, [onBack]);

  useFocusEffect(subscribeToBack);
}
