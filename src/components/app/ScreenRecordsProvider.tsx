import { useNavigation } from 'expo-router';
import { useLayoutEffect, useState, type ReactElement, type ReactNode } from 'react';
import { createStore } from 'zustand';

import { ScreenRecordsContext } from '@/hooks/useRecords';
import { useRuntime } from '@/hooks/useRuntime';

/**
 * Gives a screen its own copy of the records' state. The focused screen's copy follows every save.
 * A hidden screen's follows when the app is idle or the screen gains the focus, so that a tap
 * renders only what the user sees.
 */
function ScreenRecordsProvider({ children }: { children: ReactNode }): ReactElement {
  const { records } = useRuntime();
  const navigation = useNavigation();
  const [screenRecords] = useState(() => createStore(records.getState));

  useLayoutEffect(() => {
    let idleHandle = 0;
    function copyState(): void {
      screenRecords.setState(records.getState(), true);
    }
    function handleSave(): void {
      cancelIdleCallback(idleHandle);
      if (navigation.isFocused()) copyState();
      else idleHandle = requestIdleCallback(copyState);
    }
    copyState();
    const unsubscribeFunctions = [
      records.subscribe(handleSave),
      navigation.addListener('focus', copyState),
    ];
    return () => {
      cancelIdleCallback(idleHandle);
      unsubscribeFunctions.forEach((unsubscribe) => unsubscribe());
    };
  }, [navigation, records, screenRecords]);

  return <ScreenRecordsContext value={screenRecords}>{children}</ScreenRecordsContext>;
}

/** A navigator's `screenLayout`. */
export function renderScreenLayout({ children }: { children: ReactNode }): ReactElement {
  return <ScreenRecordsProvider>{children}</ScreenRecordsProvider>;
}
