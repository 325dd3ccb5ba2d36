import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Icon, type IconName } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { toCalendarDate } from '@/engines/calendar/dates';
import { getCancellationDeadline, getTrialEnd } from '@/engines/subscription/trial';
import { formatDate } from '@/text/formatDate';
import { createThemedStyles, radii, spacing } from '@/theme';
import type { Product } from '@/types/subscription';

import { formatDateTime, formatPrice } from './subscriptionText';
import { useNow } from './useNow';

export function TrialTimeline({ product }: { product: Product }): ReactElement {
  const styles = useStyles();
  const trialEnd = getTrialEnd(useNow(), product.trialDayCount);
  const events: { icon: IconName; title: string; text: string }[] = [
    { icon: 'lock-open', title: 'Today', text: 'Your plan and all challenges unlock.' },
    {
      icon: 'calendar-clear-outline',
      title: formatDateTime(getCancellationDeadline(trialEnd)),
      text: 'Cancel by this time to pay nothing.',
    },
    {
      icon: 'card-outline',
      title: formatDate(toCalendarDate(trialEnd), 'weekdayDayMonth'),
      text: `Your ${product.period} begins, at ${formatPrice(product)}.`,
    },
  ];

  return (
    <View>
      {events.map(({ icon, title, text }, eventIndex) => {
        const isToday = eventIndex === 0;
        const isLast = eventIndex === events.length - 1;
        return (
          <View key={icon} accessible style={styles.event}>
            <View style={styles.track}>
              <View style={[styles.marker, isToday && styles.todayMarker]}>
                <Icon name={icon} size={16} color={isToday ? 'onPrimary' : 'primary'} />
              </View>
              {!isLast && <View style={styles.line} />}
            </View>
            <View style={[styles.texts, !isLast && styles.textsBeforeNext]}>
              <Text variant="labelSmall">{title}</Text>
              <Text variant="bodySmall" color="textMuted">
                {text}
              </Text>
            </View>
          </View>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  event: { flexDirection: 'row', gap: spacing.sm },
  track: { alignItems: 'center' },
  marker: {
    width: 32,
    height: 32,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: colors.selected,
  },
  todayMarker: { backgroundColor: colors.primary },
  line: { flex: 1, width: 2, backgroundColor: colors.selected },
  texts: { flex: 1 },
  textsBeforeNext: { paddingBottom: spacing.xs },
}));
