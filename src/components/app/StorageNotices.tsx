import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';

import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { Column } from '@/components/ui/Column';
import { useRecords } from '@/hooks/useRecords';
import { useRuntime } from '@/hooks/useRuntime';
import { attemptSave } from '@/stores/records/attemptSave';
import { spacing } from '@/theme';

/** Tells the user about a failed save or a record that could not be read. */
export function StorageNotices(): ReactElement | null {
  const runtime = useRuntime();
  const insets = useSafeAreaInsets();
  const retry = useStore(runtime.saveFailure, (state) => state.retry);
  const hasUnreadableRecords = useRecords((records) => records.hasUnreadableRecords);

  function dismissSaveFailure(): void {
    runtime.saveFailure.setState({ retry: undefined });
  }

  function retrySave(): void {
    dismissSaveFailure();
    retry?.();
  }

  if (!retry && !hasUnreadableRecords) return null;
  return (
    <View style={[styles.overlay, { top: insets.top + spacing.xs }]}>
      <Column>
        {retry && (
          <Banner
            tone="error"
            title="Couldn't save"
            text="Your phone may be out of space. Free some up and try again. Everything from before is safe."
          >
            <Button title="Not now" variant="link" onPress={dismissSaveFailure} />
            <Button title="Retry" variant="link" onPress={retrySave} />
          </Banner>
        )}
        {hasUnreadableRecords && !retry && (
          <Banner
            tone="error"
            title="Some saved data couldn't be read"
            text="We kept a copy of it on this phone and loaded everything else."
          >
            <Button
              title="OK"
              variant="link"
              onPress={() => attemptSave(runtime, runtime.records.acknowledgeUnreadableRecords)}
            />
          </Banner>
        )}
      </Column>
    </View>
  );
}

const styles = StyleSheet.create({ overlay: { position: 'absolute', left: 0, right: 0 } });
