import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { CardHeading } from '@/components/ui/CardHeading';
import { showToast } from '@/components/ui/Toast';
import { useRecords } from '@/hooks/useRecords';
import { useRuntime } from '@/hooks/useRuntime';
import { useToday } from '@/hooks/useToday';
import { answerWelcomeBack, isWelcomeBackDue } from '@/stores/plan/welcomeBackActions';
import { spacing } from '@/theme';

/** Offers the easier restart after a break. */
export function WelcomeBackCard(): ReactElement | null {
  const runtime = useRuntime();
  const today = useToday();
  const isDue = useRecords((records) => isWelcomeBackDue(records, today));

  function acceptRestart(): void {
    answerWelcomeBack(runtime, true);
    showToast('Your next three workouts are light', 'Your ratings will build them up again.');
  }

  if (!isDue) return null;
  return (
    <Card>
      <CardHeading
        title="Welcome back"
        text="It's good to see you. After a break, it helps to start with three light workouts and slightly lower amounts."
      />
      <View style={styles.actions}>
        <Button title="Restart gently" variant="tonal" onPress={acceptRestart} />
        <Button
          title="Carry on as before"
          variant="link"
          onPress={() => answerWelcomeBack(runtime, false)}
        />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({ actions: { marginBottom: -spacing.sm } });
