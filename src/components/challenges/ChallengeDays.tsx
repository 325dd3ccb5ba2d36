import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/ui/Text';
import { showToast } from '@/components/ui/Toast';
import { addCalendarDays } from '@/engines/calendar/dates';
import { getUnlockDate, type ChallengeDayStatus } from '@/engines/challenges/enrollment';
import { useToday } from '@/hooks/useToday';
import { spacing } from '@/theme';
import type { Challenge } from '@/types/catalog';
import type { ChallengeEnrollment } from '@/types/challenge';

import { formatEnrollmentSummary, formatUnlockDate } from './challengeText';
import { DayGrid } from './DayGrid';
import { DaySheet } from './DaySheet';
import { TickBar, TickCount } from './TickCount';

interface ChallengeDaysProps {
  challenge: Challenge;
  enrollment: ChallengeEnrollment;
}

/** The title, the count and the grid of an active or finished challenge. */
export function ChallengeDays({ challenge, enrollment }: ChallengeDaysProps): ReactElement {
  const today = useToday();
  // Unlike the enrollment, it survives a tick, and so does `selectDay`.
  const firstUnlockDate = getUnlockDate(enrollment, 1, today);
  const [selectedDayNumber, setSelectedDayNumber] = useState<number>();

  function selectDay(dayNumber: number, status: ChallengeDayStatus): void {
    if (status === 'locked') {
      const unlockDate = addCalendarDays(firstUnlockDate, dayNumber - 1);
      showToast(formatUnlockDate(dayNumber, unlockDate, today), 'One new day opens each day.');
    } else {
      setSelectedDayNumber(dayNumber);
    }
  }

  return (
    <>
      <View>
        <View style={styles.titleLine}>
          <Text variant="headline" role="heading" style={styles.title}>
            {challenge.title}
          </Text>
          <TickCount enrollment={enrollment} variant="playerLabel" totalVariant="label" />
        </View>
        <Text variant="bodySmall" color="textMuted">
          {formatEnrollmentSummary(enrollment, today)}
        </Text>
      </View>
      <TickBar enrollment={enrollment} />
      <DayGrid enrollment={enrollment} onDayPress={selectDay} />
      {selectedDayNumber !== undefined && (
        <DaySheet
          enrollment={enrollment}
          dayNumber={selectedDayNumber}
          onClose={() => setSelectedDayNumber(undefined)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  titleLine: { flexDirection: 'row', alignItems: 'baseline', gap: spacing.sm },
  title: { flex: 1 },
});
