import type { ReactElement } from 'react';
import { Linking, View } from 'react-native';
import { useStore } from 'zustand';

import { Icon } from '@/components/ui/Icon';
import { Divider } from '@/components/ui/ListCard';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { useEntitlement } from '@/hooks/useEntitlement';
import { usePlanRecords } from '@/hooks/useRecords';
import { useRuntime } from '@/hooks/useRuntime';
import { requestReminderPermission } from '@/stores/reminders/reminderActions';
import { switchReminder } from '@/stores/settings/settingsActions';
import { formatTime } from '@/text/formatDate';
import { createThemedStyles, radii, spacing } from '@/theme';

import { LinkRow } from './LinkRow';

const HINT_TEXT = 'Allow notifications to get your reminder.';

interface PermissionHintProps {
  canPrompt: boolean;
  onPress: () => void;
}

function PermissionHint({ canPrompt, onPress }: PermissionHintProps): ReactElement {
  const styles = useStyles();
  const actionTitle = canPrompt ? 'Allow notifications' : 'Open phone settings';
  return (
    <Touchable label={`${HINT_TEXT} ${actionTitle}`} onPress={onPress} style={styles.hint}>
      <View style={styles.hintTexts}>
        <Text variant="caption" color="textMuted">
          {HINT_TEXT}
        </Text>
        <Text variant="labelSmall" color="primary">
          {actionTitle}
        </Text>
      </View>
      <Icon name={canPrompt ? 'chevron-forward' : 'open-outline'} size={20} />
    </Touchable>
  );
}

/** The reminder is on only when a time is set and the phone allows notifications. */
export function ReminderRows(): ReactElement {
  const runtime = useRuntime();
  const { reminderTime } = usePlanRecords().profile;
  const permission = useStore(runtime.reminder, (state) => state.permission ?? 'granted');
  const entitlement = useEntitlement();
  const isOn = reminderTime !== undefined && permission === 'granted';
  const isBlocked = reminderTime !== undefined && !isOn;

  function askForPermission(): void {
    if (permission === 'undetermined') void requestReminderPermission(runtime);
    else void Linking.openSettings();
  }

  return (
    <View>
      <SwitchRow
        title="Reminder"
        description={isOn && !entitlement.active ? 'Paused until you subscribe' : undefined}
        icon={isOn ? 'notifications-outline' : 'notifications-off-outline'}
        isOn={isOn}
        onChange={(shouldBeOn) => switchReminder(runtime, shouldBeOn)}
      />
      {isBlocked && (
        <PermissionHint canPrompt={permission === 'undetermined'} onPress={askForPermission} />
      )}
      {isOn && (
        <>
          <Divider />
          <LinkRow
            title="Reminder time"
            value={`Around ${formatTime(reminderTime)}`}
            icon="time-outline"
            href="/settings/reminder"
          />
        </>
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  hint: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    marginHorizontal: -spacing.xxs,
    marginBottom: spacing.xs,
    padding: spacing.sm,
    borderRadius: radii.cell,
    backgroundColor: colors.stage,
  },
  hintTexts: { flex: 1, gap: 2 },
}));
