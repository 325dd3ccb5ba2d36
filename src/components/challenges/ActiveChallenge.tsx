import { useState, type ReactElement } from 'react';

import { Button } from '@/components/ui/Button';
import { ConfirmationSheet } from '@/components/ui/ConfirmationSheet';
import { Screen } from '@/components/ui/Screen';
import { TopBar } from '@/components/ui/TopBar';
import { findNextDayNumber } from '@/engines/challenges/enrollment';
import { useToday } from '@/hooks/useToday';
import { CHALLENGE_DAY_COUNT, type Challenge } from '@/types/catalog';
import type { ChallengeEnrollment } from '@/types/challenge';

import { ChallengeCover } from './ChallengeCover';
import { ChallengeDays } from './ChallengeDays';
import { DayExercisesCard } from './DayControls';
import { DayGridLegend } from './DayGrid';
import { NextDayActions } from './NextDayActions';
import { useChallengeActions } from './useChallengeActions';

/** The bars, the heading and the whole grid. */
const CONTENT_HEIGHT = 596;

interface ActiveChallengeProps {
  challenge: Challenge;
  enrollment: ChallengeEnrollment;
}

/** Challenge Detail after joining. */
export function ActiveChallenge({ challenge, enrollment }: ActiveChallengeProps): ReactElement {
  const { leaveChallenge } = useChallengeActions();
  const [isLeaving, setIsLeaving] = useState(false);
  const dayNumber = findNextDayNumber(enrollment, useToday());

  function confirmLeave(): void {
    setIsLeaving(false);
    leaveChallenge(enrollment.id);
  }

  return (
    <Screen
      header={
        <TopBar
          trailing={<Button title="Leave" variant="link" onPress={() => setIsLeaving(true)} />}
        />
      }
      hero={<ChallengeCover challenge={challenge} contentHeight={CONTENT_HEIGHT} />}
      footer={
        dayNumber !== undefined && <NextDayActions enrollment={enrollment} dayNumber={dayNumber} />
      }
    >
      <ChallengeDays challenge={challenge} enrollment={enrollment} />
      <DayGridLegend />
      {dayNumber !== undefined && (
        <DayExercisesCard enrollment={enrollment} dayNumber={dayNumber} />
      )}
      {isLeaving && (
        <ConfirmationSheet
          title={`Leave ${challenge.title}?`}
          text={`Your active days stay in Progress. If you join again, you start at 0/${CHALLENGE_DAY_COUNT}.`}
          confirmTitle="Leave challenge"
          cancelTitle="Keep going"
          isDestructive
          onConfirm={confirmLeave}
          onCancel={() => setIsLeaving(false)}
        />
      )}
    </Screen>
  );
}
