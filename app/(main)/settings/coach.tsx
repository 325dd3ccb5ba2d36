import type { ReactElement } from 'react';
import { Platform } from 'react-native';

import { ChoiceBadge } from '@/components/fields/ChoiceBadge';
import { FieldGroup } from '@/components/fields/FieldGroup';
import { COACH_MODE_LABELS } from '@/components/settings/settingsLabels';
import { ChoiceRow } from '@/components/ui/ChoiceRow';
import { Icon, type IconName } from '@/components/ui/Icon';
import { ListCard } from '@/components/ui/ListCard';
import { Screen } from '@/components/ui/Screen';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { Text } from '@/components/ui/Text';
import { TopBar } from '@/components/ui/TopBar';
import { useRecords } from '@/hooks/useRecords';
import { useRuntime } from '@/hooks/useRuntime';
import { updateCoachSettings } from '@/stores/settings/settingsActions';
import type { CoachSettings } from '@/types/coach';
import { COACH_MODES, type CoachMode } from '@/types/profile';

const MODE_OPTIONS: Record<CoachMode, { description: string; icon: IconName }> = {
  full: { description: 'Talks you into each position, then counts', icon: 'chatbubbles-outline' },
  brief: { description: 'Names, short set-ups, counts and one tip.', icon: 'chatbubble-outline' },
  countsOnly: { description: 'Quieter, for when you know the exercises', icon: 'timer-outline' },
};

export default function CoachSettingsRoute(): ReactElement {
  const runtime = useRuntime();
  const coach = useRecords((records) => records.coach);

  function saveChanges(changes: Partial<CoachSettings>): void {
    updateCoachSettings(runtime, changes);
  }

  return (
    <Screen header={<TopBar title="Coach" />}>
      <Text color="textMuted">How much would you like to hear during a workout?</Text>
      <FieldGroup label="Coaching">
        {COACH_MODES.map((mode) => (
          <ChoiceRow
            key={mode}
            title={COACH_MODE_LABELS[mode]}
            description={MODE_OPTIONS[mode].description}
            leading={
              <ChoiceBadge>
                <Icon name={MODE_OPTIONS[mode].icon} size={24} />
              </ChoiceBadge>
            }
            isSelected={mode === coach.mode}
            onPress={() => saveChanges({ mode })}
          />
        ))}
      </FieldGroup>
      {/* On iOS the user's music always plays on. */}
      {Platform.OS === 'android' && (
        <ListCard title="Your music">
          <SwitchRow
            title="Keep my music playing"
            description="It plays more quietly during a workout, instead of pausing."
            icon="musical-notes-outline"
            isOn={coach.music === 'own'}
            onChange={(isOn) => saveChanges({ music: isOn ? 'own' : 'off' })}
          />
        </ListCard>
      )}
      <Text variant="caption" color="textMuted" align="center">
        Changes are saved as you go.
      </Text>
    </Screen>
  );
}
