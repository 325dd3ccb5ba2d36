import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { Divider } from '@/components/ui/ListCard';
import { SelectionMark } from '@/components/ui/SelectionMark';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { sizes, spacing } from '@/theme';

interface SafetyCardProps {
  isAcknowledged: boolean;
  onToggle: () => void;
}

export function SafetyCard({ isAcknowledged, onToggle }: SafetyCardProps): ReactElement {
  return (
    <Card style={styles.card}>
      <View style={styles.notice}>
        <Icon name="medkit-outline" size={24} color="accent" />
        <Text variant="caption" style={styles.text}>
          Pregnant, injured, recovering from birth or surgery, or living with osteoporosis or
          another condition? Consult a doctor first.
        </Text>
      </View>
      <Divider />
      <View style={styles.actions}>
        <Touchable
          label="I understand"
          role="checkbox"
          aria-checked={isAcknowledged}
          haptic="selection"
          onPress={onToggle}
          style={styles.checkbox}
        >
          <SelectionMark shape="checkbox" isSelected={isAcknowledged} />
          <Text variant="label">I understand</Text>
        </Touchable>
        <Button
          title="Safety notice"
          variant="link"
          onPress={() => router.navigate('/safety')}
          style={styles.link}
        />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    gap: 0,
    marginTop: 'auto',
    paddingHorizontal: spacing.md,
    paddingBottom: spacing.xxs,
    paddingTop: spacing.sm,
  },
  notice: { flexDirection: 'row', gap: spacing.sm, paddingBottom: spacing.sm },
  text: { flex: 1 },
  actions: { flexDirection: 'row', flexWrap: 'wrap', paddingTop: spacing.xxs },
  checkbox: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: sizes.target,
  },
  link: { paddingHorizontal: 0 },
});
