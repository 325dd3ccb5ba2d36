import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { ListCard } from '@/components/ui/ListCard';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { useRecords } from '@/hooks/useRecords';
import { useRuntime } from '@/hooks/useRuntime';
import { setThemePreference } from '@/stores/settings/settingsActions';
import { spacing } from '@/theme';

const THEME_OPTIONS = [
  { value: 'system', title: 'Auto' },
  { value: 'light', title: 'Light' },
  { value: 'dark', title: 'Dark' },
] as const;

export function AppearanceSection(): ReactElement {
  const runtime = useRuntime();
  const preference = useRecords((records) => records.appearance.theme);
  return (
    <ListCard title="Appearance">
      <View style={styles.row}>
        <SegmentedControl
          label="Theme"
          options={THEME_OPTIONS}
          value={preference}
          isOnCard
          onChange={(theme) => setThemePreference(runtime, theme)}
        />
      </View>
    </ListCard>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: spacing.xs, marginHorizontal: -spacing.xxs },
});
