import type { ReactElement } from 'react';

import { CoachingField } from '@/components/coach/CoachingField';
import { CoachSection } from '@/components/coach/CoachSection';
import { MusicField } from '@/components/coach/MusicField';
import { useCoachSetting } from '@/components/coach/useCoachSetting';
import { VoiceField } from '@/components/coach/VoiceField';
import { ListCard } from '@/components/ui/ListCard';
import { Screen } from '@/components/ui/Screen';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { Text } from '@/components/ui/Text';
import { TopBar } from '@/components/ui/TopBar';
import { SET_REST_SECONDS } from '@/engines/workout/durations';

export default function CoachSettingsRoute(): ReactElement {
  const [pace, savePace] = useCoachSetting('pace');
  return (
    <Screen header={<TopBar title="Coach" />}>
      <CoachingField />
      <VoiceField />
      <CoachSection title="Pace">
        <ListCard>
          <SwitchRow
            title="Relaxed pace"
            description={`${SET_REST_SECONDS.relaxed} seconds between sets, not ${SET_REST_SECONDS.normal}.`}
            icon="leaf-outline"
            isOn={pace === 'relaxed'}
            onChange={(isOn) => savePace(isOn ? 'relaxed' : 'normal')}
          />
        </ListCard>
      </CoachSection>
      <MusicField />
      <Text variant="caption" color="textMuted" align="center">
        Changes are saved as you go.
      </Text>
    </Screen>
  );
}
