import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { ExerciseStill } from '@/components/ui/ExerciseStill';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { useOnboardingDraft, useOnboardingStep } from '@/hooks/useOnboarding';
import { useRuntime } from '@/hooks/useRuntime';
import { spacing } from '@/theme';

import { BenefitList } from './BenefitList';
import { SafetyCard } from './SafetyCard';
import { Wordmark } from './Wordmark';

export function Welcome(): ReactElement {
  const { clock } = useRuntime().services;
  const isAcknowledged = useOnboardingDraft().safetyAcknowledgedAt !== undefined;
  const { saveAnswers, goForward } = useOnboardingStep('welcome');

  function toggleAcknowledgement(): void {
    saveAnswers({
      safetyAcknowledgedAt: isAcknowledged ? undefined : clock.getNow().toISOString(),
    });
  }

  // The buttons scroll with the page: on a small phone, a disabled button that stayed in view
  // would hide the tick that enables it.
  return (
    <Screen
      hero={
        <View style={styles.hero}>
          <Wordmark />
          <ExerciseStill exerciseId="clam" style={styles.picture} />
        </View>
      }
    >
      <Text variant="display" role="heading">
        Pilates that starts where you are
      </Text>
      <BenefitList />
      <SafetyCard isAcknowledged={isAcknowledged} onToggle={toggleAcknowledgement} />
      <View style={styles.actions}>
        <Button title="Continue" isDisabled={!isAcknowledged} onPress={() => goForward()} />
        <Button
          title="New phone? Import a backup"
          variant="link"
          onPress={() => router.navigate('/import')}
        />
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  hero: { alignItems: 'center' },
  // The mat runs off both sides, so the picture spans the screen on tablets too.
  picture: { maxWidth: '100%' },
  actions: { marginBottom: -spacing.lg },
});
