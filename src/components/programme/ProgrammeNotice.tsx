import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { CardHeading } from '@/components/ui/CardHeading';

import { formatWorkoutsDone } from './programmeText';
import { useProgrammePosition } from './useProgramme';

/** Says where she stands once the programme is finished, or its goal date has come before that. */
export function ProgrammeNotice(): ReactElement | null {
  const position = useProgrammePosition();
  if (position.isFinished) {
    return (
      <Card>
        <CardHeading
          title="You finished your programme"
          text="Your workouts carry on as they are until you start the next one."
        />
        <Button title="See your recap" variant="tonal" onPress={() => router.navigate('/recap')} />
      </Card>
    );
  }
  if (!position.isPastGoalDate) return null;
  return (
    <Card>
      <CardHeading
        title={`${formatWorkoutsDone(position)} workouts done`}
        text="Your goal date was only an estimate. The programme carries on at your pace."
      />
    </Card>
  );
}
