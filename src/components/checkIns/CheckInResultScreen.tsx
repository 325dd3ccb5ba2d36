import { Redirect, router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { ExercisePicture } from '@/components/ui/ExercisePicture';
import { goBack } from '@/components/ui/navigation';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { useSpareHeight } from '@/components/ui/useSpareHeight';
import { getTrend, listSeries } from '@/engines/checkIns/results';
import { formatCount } from '@/text/format';
import { spacing } from '@/theme';

import { CheckInChart } from './CheckInChart';
import { formatHoldName, formatTrend } from './checkInText';
import { DeleteCheckInSheet } from './DeleteCheckInSheet';
import { useCheckInResults, useOpenCheckIn } from './useCheckIns';

/** The height of everything but the picture. */
const CONTENT_HEIGHT = 640;

export function CheckInResultScreen(): ReactElement {
  // Read once, so that the screen keeps a deleted result while it closes.
  const [results] = useState(useCheckInResults());
  const [result] = useState(useOpenCheckIn()?.result);
  const [isDeleteSheetOpen, setIsDeleteSheetOpen] = useState(false);
  const maxHeight = useSpareHeight(CONTENT_HEIGHT);
  if (!result) return <Redirect href="/check-ins" />;

  const series = listSeries(results, result);
  return (
    <Screen
      hero={
        maxHeight !== undefined && (
          <ExercisePicture exerciseId={result.exerciseId} variant="panel" style={{ maxHeight }} />
        )
      }
      footer={
        <>
          <Button title="Done" onPress={goBack} />
          <Button
            title="Stopped by mistake? Try again"
            variant="link"
            onPress={() => router.replace('/check-in')}
          />
        </>
      }
    >
      <View style={styles.heading}>
        <Text variant="overline" align="center">
          Check-in · {formatHoldName(result)}
        </Text>
        <Text
          variant="display"
          role="heading"
          align="center"
          maxFontSizeMultiplier={1.2}
          style={styles.result}
        >
          {formatCount(result.seconds, 'second')}
        </Text>
        <Text color="textMuted" align="center">
          {formatTrend(getTrend(series))}
        </Text>
      </View>
      <CheckInChart series={series} />
      <Button
        title="Delete this result"
        variant="link"
        onPress={() => setIsDeleteSheetOpen(true)}
        style={styles.delete}
      />
      {isDeleteSheetOpen && (
        <DeleteCheckInSheet
          result={result}
          onClose={() => setIsDeleteSheetOpen(false)}
          onDeleted={goBack}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  heading: { paddingVertical: spacing.xxs },
  result: { fontSize: 48, lineHeight: 56 },
  delete: { marginTop: -spacing.xs, marginBottom: -spacing.md },
});
