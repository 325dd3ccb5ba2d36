import type { ReactElement } from 'react';

import { ReminderTimeField } from '@/components/fields/ReminderTimeField';
import { SettingsFormScreen } from '@/components/settings/SettingsFormScreen';
import { useRuntime } from '@/hooks/useRuntime';
import { setReminderTime } from '@/stores/settings/settingsActions';

export default function ReminderSettingsRoute(): ReactElement {
  const runtime = useRuntime();
  return (
    <SettingsFormScreen
      title="Reminder time"
      subtitle="One gentle reminder on workout days, unless you've already done that day's workout."
      onSave={({ reminderTime }) => setReminderTime(runtime, reminderTime ?? undefined)}
    >
      <ReminderTimeField />
    </SettingsFormScreen>
  );
}
