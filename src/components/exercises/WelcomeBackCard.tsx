import type { ReactElement } from 'react';

import { showToast } from '@/components/ui/Toast';
import { useRuntime } from '@/hooks/useRuntime';
import { answerWelcomeBack } from '@/stores/exercises/suggestionActions';

import { SuggestionCard } from './SuggestionCard';

export function WelcomeBackCard(): ReactElement {
  const runtime = useRuntime();

  function handleAnswer(isAccepted: boolean): void {
    answerWelcomeBack(runtime, isAccepted);
    if (isAccepted)
      showToast('Your workouts are a little lighter', 'Your ratings will build them up again.');
  }

  return (
    <SuggestionCard
      title="Welcome back"
      text="It's good to see you. After a break, it helps to start with about a fifth fewer reps and shorter holds."
      acceptTitle="Restart gently"
      declineTitle="Carry on as before"
      onAnswer={handleAnswer}
    />
  );
}
