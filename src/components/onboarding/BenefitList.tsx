import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon, type IconName } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { spacing } from '@/theme';

const BENEFITS: { icon: IconName; text: string }[] = [
  { icon: 'compass-outline', text: 'A plan built around your goal' },
  { icon: 'volume-medium-outline', text: 'A voice coach who counts for you' },
  { icon: 'time-outline', text: 'Just a mat and 10 to 20 minutes' },
];

export function BenefitList(): ReactElement {
  return (
    <View style={styles.list}>
      {BENEFITS.map(({ icon, text }) => (
        <View key={icon} style={styles.row}>
          <Icon name={icon} color="accent" />
          <Text style={styles.text}>{text}</Text>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: spacing.xs },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  text: { flex: 1 },
});
