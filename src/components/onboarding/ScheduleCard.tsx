import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { Text } from '@/components/ui/Text';
import { DAYS_PER_WEEK, getWeekDay, getWeekStart, listDates } from '@/engines/calendar/dates';
import { formatCount } from '@/text/format';
import { formatDate } from '@/text/formatDate';
import { createThemedStyles, radii, spacing } from '@/theme';
import type { Plan } from '@/types/plan';

interface ScheduleCardProps {
  plan: Plan;
  sessionMinutes: number;
}

export function ScheduleCard({ plan, sessionMinutes }: ScheduleCardProps): ReactElement {
  const styles = useStyles();
  return (
    <Card>
      <SectionHeader
        variant="label"
        title={`${formatCount(plan.weekDays.length, 'workout')} a week`}
        detail={`Up to ${sessionMinutes} min`}
      />
      <View style={styles.week}>
        {listDates(getWeekStart(plan.startDate), DAYS_PER_WEEK).map((date) => {
          const isPlanned = plan.weekDays.includes(getWeekDay(date));
          return (
            <View
              key={date}
              accessible
              role="img"
              aria-label={`${formatDate(date, 'weekday')}, ${isPlanned ? 'planned' : 'rest'}`}
              style={[styles.day, isPlanned && styles.plannedDay]}
            >
              <Text
                variant="micro"
                color={isPlanned ? 'primary' : 'textMuted'}
                maxFontSizeMultiplier={1.2}
              >
                {formatDate(date, 'shortWeekday')}
              </Text>
              <View style={isPlanned ? styles.plannedMark : styles.restMark} />
            </View>
          );
        })}
      </View>
    </Card>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  week: { flexDirection: 'row', gap: 2, marginHorizontal: -spacing.xxs },
  day: {
    flex: 1,
    alignItems: 'center',
    gap: spacing.xs,
    paddingTop: spacing.xs,
    paddingBottom: spacing.sm,
    borderRadius: radii.cell,
  },
  plannedDay: { backgroundColor: colors.selected },
  plannedMark: { width: 10, height: 10, borderRadius: radii.pill, backgroundColor: colors.primary },
  restMark: {
    width: 10,
    height: 2,
    marginVertical: spacing.xxs,
    backgroundColor: colors.controlBorder,
  },
}));
