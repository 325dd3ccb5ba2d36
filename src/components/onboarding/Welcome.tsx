import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View, useWindowDimensions } from 'react-native';

import { Button } from '@/components/ui/Button';
import { ExercisePicture } from '@/components/ui/ExercisePicture';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { useSpareHeight } from '@/components/ui/useSpareHeight';
import { useRuntime } from '@/hooks/useRuntime';
import { spacing } from '@/theme';

import { BenefitList } from './BenefitList';
import { SafetyCard } from './SafetyCard';
import { useOnboardingDraft, useOnboardingStep } from './useOnboarding';
import { Wordmark } from './Wordmark';

/** The height of everything but the picture. */
const CONTENT_HEIGHT = 590;
/** A lower window has room for the notice and Continue only. */
const MIN_HEIGHT_FOR_BENEFITS = 480;

export function Welcome(): ReactElement {
  const { clock } = useRuntime().services;
  const isAcknowledged = useOnboardingDraft().safetyAcknowledgedAt !== undefined;
  const { saveAnswers, goForward } = useOnboardingStep('welcome');
  const { height } = useWindowDimensions();
  const pictureHeight = useSpareHeight(CONTENT_HEIGHT);

  function toggleAcknowledgement(): void {
    saveAnswers({
      safetyAcknowledgedAt: isAcknowledged ? undefined : clock.getNow().toISOString(),
    });
  }

  // The buttons scroll with the page: with large text, a disabled button that stayed in view
  // would hide the tick that enables it.
  return (
    <Screen
      hero={
        <View style={styles.hero}>
          <Wordmark />
          {pictureHeight !== undefined && (
            <ExercisePicture
              exerciseId="clam"
              variant="stage"
              style={{ maxHeight: pictureHeight }}
            />
          )}
        </View>
      }
    >
      <Text variant="display" role="heading">
        Pilates that starts where you are
      </Text>
      {height >= MIN_HEIGHT_FOR_BENEFITS && <BenefitList />}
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
  hero: { alignItems: 'center', gap: spacing.xxs, paddingBottom: spacing.xs },
  actions: { marginBottom: -spacing.lg },
});
