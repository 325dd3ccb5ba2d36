import { TrueSheetOverlay } from '@lodev09/react-native-true-sheet';
import type { ReactElement } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';

import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { Column } from '@/components/ui/Column';
import { useRecords } from '@/hooks/useRecords';
import { useRuntime } from '@/hooks/useRuntime';
import { dismissDamageNotice } from '@/stores/records/damageActions';
import { spacing } from '@/theme';

import { formatDamage } from './damageText';

/** Tells the user about a failed write or a record that could not be read, above any sheet. */
export function StorageNotices(): ReactElement | null {
  const runtime = useRuntime();
  const insets = useSafeAreaInsets();
  const hasWriteFailed = useRecords(({ writeStatus }) => writeStatus === 'failed');
  const { unreadableKeys } = useRecords((records) => records.damage);
  const isPlayerOpen = useStore(
    runtime.workoutSession,
    (state) => state.playingWorkoutId !== undefined,
  );

  // A notice waits for the player to close, since it would cover the player's controls and banner.
  if (isPlayerOpen || (!hasWriteFailed && unreadableKeys.length === 0)) return null;
  return (
    <TrueSheetOverlay>
      <Column style={{ marginTop: insets.top + spacing.xs }}>
        {hasWriteFailed ? (
          <Banner
            tone="error"
            title="Couldn't save"
            text="Your phone may be out of space. Free some up and try again. Until then, keep Matwell open so that your latest changes aren't lost."
          >
            <Button title="Not now" variant="link" onPress={runtime.records.postponeWrite} />
            <Button title="Retry" variant="link" onPress={runtime.records.retryWrite} />
          </Banner>
        ) : (
          <Banner
            tone="error"
            title="Some saved data couldn't be read"
            text={`${formatDamage(unreadableKeys)} We kept a copy of it on this phone and loaded everything else.`}
          >
            <Button title="OK" variant="link" onPress={() => dismissDamageNotice(runtime)} />
          </Banner>
        )}
      </Column>
    </TrueSheetOverlay>
  );
}
