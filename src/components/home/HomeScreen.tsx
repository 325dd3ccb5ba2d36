import { type ReactElement } from 'react';

import { CheckInOffer } from '@/components/checkIns/CheckInOffer';
import { ClassesRow } from '@/components/classes/ClassesRow';
import { LessonOffer } from '@/components/lessons/LessonOffer';
import { ProgrammeNotice } from '@/components/programme/ProgrammeNotice';
import { WeekCard } from '@/components/progress/WeekCard';
import { LastRating } from '@/components/rating/LastRating';
import { useRecapPrompt } from '@/components/recap/useRecapPrompt';
import { Screen } from '@/components/ui/Screen';
import type { HomeState } from '@/engines/home/homeState';
import { countActiveDays } from '@/engines/progress/activeDays';
import { useHomeState } from '@/hooks/useHomeState';
import { useRecords } from '@/hooks/useRecords';
import { useToday } from '@/hooks/useToday';
import { formatCount } from '@/text/format';

import { ActiveChallenges } from './ActiveChallenges';
import { DoneHero } from './DoneHero';
import { HomeShortcuts } from './HomeShortcuts';
import { InProgressHero } from './InProgressHero';
import { JustFinishedChallenges } from './JustFinishedChallenges';
import { NextWorkoutRow } from './NextWorkoutRow';
import { RestDayHero } from './RestDayHero';
import { SignInPrompt } from './SignInPrompt';
import { UnfinishedWorkouts } from './UnfinishedWorkouts';
import { useJustRatedWorkout } from './useJustRatedWorkout';
import { WelcomeBackCard } from './WelcomeBackCard';
import { WorkoutDayHero } from './WorkoutDayHero';

function Hero({ state, isJustDone }: { state: HomeState; isJustDone: boolean }): ReactElement {
  switch (state.kind) {
    case 'workoutDay':
      return <WorkoutDayHero />;
    case 'restDay':
      return <RestDayHero />;
    case 'inProgress':
      return <InProgressHero workout={state.workout} />;
    case 'done':
      // The key mounts the badge again, which is what plays its entrance.
      return <DoneHero key={String(isJustDone)} workout={state.workout} isAnimated={isJustDone} />;
  }
}

export function HomeScreen(): ReactElement {
  useRecapPrompt();
  const planState = useHomeState();
  const ratedWorkout = useJustRatedWorkout();
  const today = useToday();
  const activeDayCount = useRecords((records) => countActiveDays(records, today));

  // A challenge workout gets its completion moment too, whatever the plan holds for today. A class
  // gets it only when no plan workout is waiting.
  const isPlanWaiting = planState.kind === 'workoutDay' || planState.kind === 'inProgress';
  const isJustDone =
    ratedWorkout?.status === 'completed' &&
    ratedWorkout.date === today &&
    !(ratedWorkout.source.kind === 'class' && isPlanWaiting);
  const state: HomeState = isJustDone ? { kind: 'done', workout: ratedWorkout } : planState;
  const isDone = state.kind === 'done';

  return (
    <Screen
      hero={<Hero state={state} isJustDone={isJustDone} />}
      heroColor={isDone ? 'primarySurface' : 'stage'}
      overlapsHero={isDone}
    >
      <JustFinishedChallenges />
      <LastRating variant="result" />
      <UnfinishedWorkouts />
      <WelcomeBackCard />
      <WeekCard
        title={activeDayCount > 0 ? formatCount(activeDayCount, 'active day') : 'This week'}
        formatDetail={(weekCount) =>
          activeDayCount > 0 ? `${weekCount} this week` : 'No active days yet'
        }
      />
      {isDone && <NextWorkoutRow />}
      <ProgrammeNotice />
      <SignInPrompt />
      <ClassesRow />
      <ActiveChallenges />
      <LessonOffer />
      <CheckInOffer />
      <LastRating variant="row" />
      <HomeShortcuts />
    </Screen>
  );
}
