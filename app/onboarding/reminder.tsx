import type { ReactElement } from 'react';

import type { AnswerValues } from '@/components/fields/answerValues';
import { ReminderTimeField } from '@/components/fields/ReminderTimeField';
import { QuestionScreen } from '@/components/onboarding/QuestionScreen';
import { useRuntime } from '@/hooks/useRuntime';
import { requestReminderPermission } from '@/stores/reminders/reminderActions';

export default function ReminderRoute(): ReactElement {
  const runtime = useRuntime();

  async function requestPermission({ reminderTime }: AnswerValues): Promise<void> {
    if (reminderTime) await requestReminderPermission(runtime);
  }

  return (
    <QuestionScreen
      question="reminder"
      title="What time suits you?"
      subtitle="One gentle nudge around this time, on workout days only."
      onSubmit={requestPermission}
    >
      <ReminderTimeField />
    </QuestionScreen>
  );
}
