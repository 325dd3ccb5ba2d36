import { memo, type ReactElement } from 'react';
import { View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { Text } from '@/components/ui/Text';
import { listWeekStripDays, type WeekStripDay } from '@/engines/progress/weekStrip';
import { usePlanRecords, useRecords } from '@/hooks/useRecords';
import { useToday } from '@/hooks/useToday';
import { formatDate } from '@/text/formatDate';
import { createThemedStyles, radii, spacing } from '@/theme';

/** Seven columns share the width, so their text scales less than body text. */
const MAX_FONT_SCALE = 1.2;

function WeekDay({ date, status, isToday }: WeekStripDay & { isToday: boolean }): ReactElement {
  const styles = useStyles();
  const isPlanned = status === 'planned';
  return (
    <View
      accessible
      role="img"
      aria-label={`${formatDate(date, 'weekday')}, ${status}`}
      accessibilityHint={isToday ? 'Today' : undefined}
      style={styles.day}
    >
      <Text
        variant="micro"
        color={isToday ? 'primary' : 'textMuted'}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        style={styles.dayName}
        align="center"
      >
        {isToday ? 'Today' : formatDate(date, 'shortWeekday')}
      </Text>
      <View
        style={[
          styles.circle,
          isPlanned && styles.planned,
          isToday && styles.today,
          status === 'active' && styles.active,
        ]}
      >
        {status === 'active' ? (
          <Icon name="checkmark" color="onPrimary" />
        ) : (
          <Text
            variant={isPlanned || isToday ? 'labelSmall' : 'bodySmall'}
            color={isToday ? 'onPrimary' : 'text'}
            maxFontSizeMultiplier={MAX_FONT_SCALE}
          >
            {formatDate(date, 'day')}
          </Text>
        )}
      </View>
    </View>
  );
}

/** The week changes at every checkpoint of a workout, while a day's status rarely does. */
const MemoizedWeekDay = memo(WeekDay);

interface WeekCardProps {
  title: string;
  /** Returns the text beside the title for this week's count of active days. */
  formatDetail: (activeDayCount: number) => string;
}

/** The current week, Monday to Sunday, with a tick on each active day. */
export function WeekCard({ title, formatDetail }: WeekCardProps): ReactElement {
  const styles = useStyles();
  const today = useToday();
  const { plan } = usePlanRecords();
  const week = useRecords((records) => records.history.getWeek(today));
  const days = listWeekStripDays(week, plan, today);
  const activeDayCount = days.filter((day) => day.status === 'active').length;

  return (
    <Card style={styles.card}>
      <SectionHeader
        title={title}
        variant="label"
        detail={formatDetail(activeDayCount)}
        detailColor={activeDayCount > 0 ? 'success' : 'textMuted'}
      />
      <View style={styles.days}>
        {days.map((day) => (
          <MemoizedWeekDay key={day.date} {...day} isToday={day.date === today} />
        ))}
      </View>
    </Card>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  card: { gap: 6, paddingVertical: spacing.sm },
  days: { flexDirection: 'row', marginHorizontal: -spacing.xs },
  day: { flex: 1, alignItems: 'center', gap: spacing.xxs },
  dayName: { width: 52 },
  circle: {
    width: '92%',
    maxWidth: 34,
    // Yoga derives the height from the width before it applies maxWidth.
    maxHeight: 34,
    aspectRatio: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
  },
  planned: { borderWidth: 1, borderColor: colors.controlBorder },
  today: { borderWidth: 0, backgroundColor: colors.primary },
  active: { backgroundColor: colors.success },
}));
