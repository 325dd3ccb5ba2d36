import { Stack } from 'expo-router';
import type { ReactElement } from 'react';

import { useCodePageRestoration } from '@/components/account/useCodePage';
import { renderScreenLayout } from '@/components/app/ScreenRecordsProvider';
import { useReminderTaps } from '@/components/app/useReminderTaps';
import { useStackOptions } from '@/components/app/useStackOptions';

// A deep link opens on top of the tabs, so that Back has somewhere to go.
export const unstable_settings = { anchor: '(tabs)' };

export default function MainLayout(): ReactElement {
  useReminderTaps();
  useCodePageRestoration();
  return (
    <Stack screenOptions={useStackOptions()} screenLayout={renderScreenLayout}>
      <Stack.Screen name="(tabs)" />
      <Stack.Screen
        name="player/[workoutId]"
        options={{ animation: 'fade', gestureEnabled: false, orientation: 'default' }}
      />
      <Stack.Screen name="check-in" options={{ animation: 'fade', gestureEnabled: false }} />
      <Stack.Screen name="rate" options={{ animation: 'fade', gestureEnabled: false }} />
      <Stack.Screen name="recap" options={{ animation: 'fade', gestureEnabled: false }} />
    </Stack>
  );
}
