import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { getDayStatus, getUnlockDate } from '@/engines/challenges/enrollment';
import { useToday } from '@/hooks/useToday';
import { formatPastDate } from '@/text/formatDate';
import { createThemedStyles, radii, sizes, spacing } from '@/theme';
import type { ChallengeEnrollment } from '@/types/challenge';

import { formatUnlockDate } from './challengeText';
import { StartDayButton } from './DayControls';
import { useCreditedDate } from './useChallenge';
import { useChallengeActions } from './useChallengeActions';

interface NextDayActionsProps {
  enrollment: ChallengeEnrollment;
  dayNumber: number;
}

export function NextDayActions({ enrollment, dayNumber }: NextDayActionsProps): ReactElement {
  const styles = useStyles();
  const today = useToday();
  const { tickDay } = useChallengeActions();
  const status = getDayStatus(enrollment, dayNumber, today);
  const date = useCreditedDate(enrollment, dayNumber);
  const dateText = date === today ? 'today' : formatPastDate(date, today, 'dayMonth');

  if (status === 'locked') {
    return (
      <View style={styles.notice}>
        <Icon name="checkmark-circle" color="success" />
        <Text variant="labelSmall" color="success" style={styles.text}>
          All caught up.{' '}
          {formatUnlockDate(dayNumber, getUnlockDate(enrollment, dayNumber, today), today)}.
        </Text>
      </View>
    );
  }
  return (
    <>
      <StartDayButton enrollment={enrollment} dayNumber={dayNumber} />
      <Button
        title={`Already done? Tick ${status === 'today' ? 'today' : `day ${dayNumber} for ${dateText}`}`}
        variant="link"
        onPress={() => tickDay(enrollment.id, dayNumber)}
      />
    </>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  notice: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    minHeight: sizes.button,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    borderRadius: radii.cell,
    backgroundColor: colors.successSurface,
  },
  text: { flexShrink: 1 },
}));
