import type { ReactElement } from 'react';

import { showToast } from '@/components/ui/Toast';
import { useRuntime } from '@/hooks/useRuntime';
import { answerWelcomeBack } from '@/stores/plan/welcomeBackActions';

import { SuggestionCard } from './SuggestionCard';

export function WelcomeBackCard(): ReactElement {
  const runtime = useRuntime();

  function handleAnswer(isAccepted: boolean): void {
    answerWelcomeBack(runtime, isAccepted);
    if (isAccepted)
      showToast('Your next three workouts are light', 'Your ratings will build them up again.');
  }

  return (
    <SuggestionCard
      title="Welcome back"
      text="It's good to see you. After a break, it helps to start with three light workouts and slightly lower amounts."
      acceptTitle="Restart gently"
      declineTitle="Carry on as before"
      onAnswer={handleAnswer}
    />
  );
}
