import { useEffect, useRef, type ReactElement, type ReactNode } from 'react';
import { FormProvider, useForm, type FieldErrors } from 'react-hook-form';
import { Keyboard, StyleSheet, View, type ScrollView } from 'react-native';

import { getAnswerValues, type AnswerValues } from '@/components/fields/answerValues';
import { parseMeasurements } from '@/components/fields/measurements';
import { Button } from '@/components/ui/Button';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { TopBar } from '@/components/ui/TopBar';
import { useExclusiveTask } from '@/hooks/useExclusiveTask';
import { useSystemBack } from '@/hooks/useSystemBack';
import { spacing } from '@/theme';
import {
  ONBOARDING_QUESTIONS,
  type OnboardingDraft,
  type OnboardingQuestion,
} from '@/types/profile';

import { useOnboardingDraft, useOnboardingStep } from './useOnboarding';

/** Each page saves only its own answers, since its other form values may be out of date. */
const ANSWER_SELECTORS: Record<OnboardingQuestion, (values: AnswerValues) => OnboardingDraft> = {
  goal: ({ goal }) => ({ goal }),
  areas: ({ areas }) => ({ areas: areas.length > 0 ? areas : undefined }),
  level: ({ level }) => ({ level }),
  frequency: ({ sessionsPerWeek }) => ({ sessionsPerWeek }),
  length: ({ sessionMinutes }) => ({ sessionMinutes }),
  measurements: parseMeasurements,
  reminder: ({ reminderTime }) => ({ reminderTime: reminderTime ?? undefined }),
};

interface QuestionScreenProps {
  question: OnboardingQuestion;
  title: string;
  subtitle: string;
  /** Adds "Skip this step", which saves these values in place of the typed ones. */
  skippedAnswers?: OnboardingDraft;
  /** Runs between a valid answer and the next page. */
  onSubmit?: (values: AnswerValues) => Promise<void>;
  /** Stays in view above the button, and can read the form. */
  notice?: ReactNode;
  /** A field of `@/components/fields`. */
  children: ReactNode;
}

/** The frame of a question. It saves every change to the draft. */
export function QuestionScreen({
  question,
  title,
  subtitle,
  skippedAnswers,
  onSubmit,
  notice,
  children,
}: QuestionScreenProps): ReactElement {
  const form = useForm({ defaultValues: getAnswerValues(useOnboardingDraft()) });
  const { saveAnswers, goForward, goBack } = useOnboardingStep(question);
  const { runTask } = useExclusiveTask<'submit'>();
  const scrollRef = useRef<ScrollView>(null);
  const selectAnswers = ANSWER_SELECTORS[question];
  const questionNumber = ONBOARDING_QUESTIONS.indexOf(question) + 1;
  const positionText = `${questionNumber} of ${ONBOARDING_QUESTIONS.length}`;
  useSystemBack(goBack);

  useEffect(
    () =>
      form.subscribe({
        formState: { values: true },
        callback: ({ values }) => saveAnswers(selectAnswers(values)),
      }),
    [form, saveAnswers, selectAnswers],
  );

  function submitAnswers(values: AnswerValues): Promise<void> {
    Keyboard.dismiss();
    return runTask('submit', async () => onSubmit?.(values), {
      onResult: () => goForward(selectAnswers(values)),
    });
  }

  /**
   * Waits a frame for the error to render. A list's error is at the top of its page, the weight's at
   * the end, and the height's beside the input that the form focuses.
   */
  function scrollToError({ kilograms, pounds }: FieldErrors<AnswerValues>): void {
    requestAnimationFrame(() => {
      if (kilograms || pounds) scrollRef.current?.scrollToEnd();
      else if (question !== 'measurements') scrollRef.current?.scrollTo({ y: 0 });
    });
  }

  function handleNext(): void {
    void form.handleSubmit(submitAnswers, scrollToError)();
  }

  return (
    <Screen
      scrollRef={scrollRef}
      header={
        <TopBar
          onLeadingPress={goBack}
          trailing={
            <Text variant="caption" color="textMuted" aria-hidden>
              {positionText}
            </Text>
          }
        >
          <ProgressBar
            label={`Question ${positionText}`}
            value={questionNumber}
            max={ONBOARDING_QUESTIONS.length}
          />
        </TopBar>
      }
      footer={
        <>
          {notice && <FormProvider {...form}>{notice}</FormProvider>}
          <Button title="Next" onPress={handleNext} />
        </>
      }
    >
      <View style={styles.heading}>
        <Text variant="headline" role="heading">
          {title}
        </Text>
        <Text color="textMuted">{subtitle}</Text>
      </View>
      <FormProvider {...form}>{children}</FormProvider>
      {skippedAnswers && (
        <Button
          title="Skip this step"
          variant="link"
          onPress={() => goForward(skippedAnswers)}
          style={styles.skip}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  heading: { gap: spacing.xxs, paddingBottom: spacing.xs },
  skip: { marginTop: 'auto', marginBottom: -spacing.lg },
});
