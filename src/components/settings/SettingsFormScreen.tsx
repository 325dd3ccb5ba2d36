import { useRef, useState, type ReactElement, type ReactNode } from 'react';
import { FormProvider, useForm, type FieldErrors } from 'react-hook-form';
import { Keyboard, StyleSheet, type ScrollView } from 'react-native';

import { getAnswerValues, type AnswerValues } from '@/components/fields/answerValues';
import { Button } from '@/components/ui/Button';
import { ConfirmationSheet } from '@/components/ui/ConfirmationSheet';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { TopBar } from '@/components/ui/TopBar';
import { usePlanRecords } from '@/hooks/useRecords';
import { spacing } from '@/theme';
import type { Plan } from '@/types/plan';

import { useDiscardGuard } from './useDiscardGuard';

export type SettingsValues = AnswerValues & Pick<Plan, 'weekDays'>;

export interface SettingsFormScreenProps {
  title: string;
  subtitle: string;
  /** Called with valid values only. */
  onSave: (values: SettingsValues) => void;
  /** Returns a sheet that must be confirmed before `onSave` runs. */
  renderConfirmation?: (
    values: SettingsValues,
    handlers: { onConfirm: () => void; onCancel: () => void },
  ) => ReactNode;
  /** Stays in view above the button, and can read the form. */
  notice?: ReactNode;
  /** The fields, which find the form through `FormProvider`. */
  children: ReactNode;
}

/** A form on the current profile. It closes after a save, and asks before it discards edits. */
export function SettingsFormScreen({
  title,
  subtitle,
  onSave,
  renderConfirmation,
  notice,
  children,
}: SettingsFormScreenProps): ReactElement {
  const { profile, plan } = usePlanRecords();
  const form = useForm<SettingsValues>({
    defaultValues: { ...getAnswerValues(profile), weekDays: plan.weekDays },
  });
  const { isDirty } = form.formState;
  const guard = useDiscardGuard(isDirty);
  const [unconfirmedValues, setUnconfirmedValues] = useState<SettingsValues>();
  const scrollRef = useRef<ScrollView>(null);

  function saveValues(values: SettingsValues): void {
    setUnconfirmedValues(undefined);
    onSave(values);
    guard.closeScreen();
  }

  function submitValues(values: SettingsValues): void {
    Keyboard.dismiss();
    if (renderConfirmation) setUnconfirmedValues(values);
    else saveValues(values);
  }

  /** A list of choices shows its error above itself; a text input takes the focus instead. */
  function scrollToError({ areas, weekDays }: FieldErrors<SettingsValues>): void {
    if (areas || weekDays) scrollRef.current?.scrollTo({ y: 0 });
  }

  function handleSave(): void {
    void form.handleSubmit(submitValues, scrollToError)();
  }

  return (
    <Screen
      scrollRef={scrollRef}
      header={<TopBar title={title} />}
      footer={
        <>
          {notice && <FormProvider {...form}>{notice}</FormProvider>}
          <Button title="Save" isDisabled={!isDirty} onPress={handleSave} />
        </>
      }
    >
      <Text color="textMuted" style={styles.subtitle}>
        {subtitle}
      </Text>
      <FormProvider {...form}>{children}</FormProvider>
      {unconfirmedValues &&
        renderConfirmation?.(unconfirmedValues, {
          onConfirm: () => saveValues(unconfirmedValues),
          onCancel: () => setUnconfirmedValues(undefined),
        })}
      {guard.isAsking && (
        <ConfirmationSheet
          title="Discard your changes?"
          text="You haven't saved them yet."
          confirmTitle="Discard changes"
          cancelTitle="Keep editing"
          isDestructive
          onConfirm={guard.discardEdits}
          onCancel={guard.keepEditing}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({ subtitle: { paddingBottom: spacing.xs } });
