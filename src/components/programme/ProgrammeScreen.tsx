import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { Column } from '@/components/ui/Column';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { TopBar } from '@/components/ui/TopBar';
import { useIsWide } from '@/components/ui/useIsWide';
import { usePlanRecords } from '@/hooks/useRecords';
import { GOAL_LABELS } from '@/text/labels';

import { AreaSuggestionCard } from './AreaSuggestionCard';
import { PathSteps } from './PathSteps';
import { PhaseWeeks } from './PhaseWeeks';
import { ProgrammeFigures } from './ProgrammeFigures';
import { ProgrammeNotice } from './ProgrammeNotice';
import { formatPathPosition, formatWeekPosition } from './programmeText';
import { useProgrammePosition, useTargetPath } from './useProgramme';

function TargetPathCard(): ReactElement | null {
  const path = useTargetPath();
  if (!path) return null;
  return (
    <Card>
      <View>
        <Text variant="overline">Your path</Text>
        <Text variant="title" role="heading">
          {formatPathPosition(path)}
        </Text>
      </View>
      <PathSteps
        steps={path.steps}
        targetExerciseId={path.target.id}
        onPress={(exerciseId) => router.navigate(`/exercise/${exerciseId}`)}
      />
    </Card>
  );
}

export function ProgrammeScreen(): ReactElement {
  const { plan, profile } = usePlanRecords();
  const position = useProgrammePosition();
  const isWide = useIsWide();
  const phaseWeeks = <PhaseWeeks position={position} />;
  return (
    <Screen
      heroColor="primarySurface"
      overlapsHero
      header={
        <TopBar
          overline={`Programme · ${formatWeekPosition(position)}`}
          title={GOAL_LABELS[profile.goal]}
          isOnPrimarySurface
        />
      }
      hero={
        <>
          <ProgrammeFigures position={position} goalDate={plan.estimatedGoalDate} />
          {isWide && <Column>{phaseWeeks}</Column>}
        </>
      }
    >
      {!isWide && phaseWeeks}
      <ProgrammeNotice />
      <TargetPathCard />
      <AreaSuggestionCard />
    </Screen>
  );
}
