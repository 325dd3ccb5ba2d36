import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { FadeInDown } from 'react-native-reanimated';

import { catalog } from '@/catalog/catalog';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { CardHeading } from '@/components/ui/CardHeading';
import { ExerciseThumbnail } from '@/components/ui/ExerciseThumbnail';
import { Icon } from '@/components/ui/Icon';
import { Divider } from '@/components/ui/ListCard';
import { Text } from '@/components/ui/Text';
import { useAnnouncement } from '@/components/ui/useAnnouncement';
import { useEntrance } from '@/components/ui/useEntrance';
import { useIsNarrow } from '@/components/ui/useIsNarrow';
import type { AmountChange } from '@/engines/training/amounts';
import type { RatingResult } from '@/engines/training/ratingResult';
import { useToday } from '@/hooks/useToday';
import { formatAmount } from '@/text/format';
import { durationsMs, spacing } from '@/theme';

import { getRatingSummary } from './ratingSummary';

const COLLAPSED_ROW_COUNT = 3;

function ChangeRow({ change, rowIndex }: { change: AmountChange; rowIndex: number }): ReactElement {
  const exercise = catalog.getExercise(change.exerciseId);
  const entrance = useEntrance(FadeInDown.delay(rowIndex * durationsMs.rowStagger));
  const isNarrow = useIsNarrow();
  return (
    <Animated.View
      accessible
      role="listitem"
      aria-label={`${exercise.name}, from ${change.from} to ${formatAmount(exercise, change.to)}`}
      entering={entrance}
      style={styles.row}
    >
      {!isNarrow && <ExerciseThumbnail exerciseId={exercise.id} />}
      <View style={styles.name}>
        <Text variant="labelSmall">{exercise.name}</Text>
        <Text variant="caption" color="textMuted">
          {exercise.mode === 'reps' ? 'reps' : 'seconds'}
          {exercise.sides === 2 && ' each side'}
        </Text>
      </View>
      <Text color="textMuted">{change.from}</Text>
      <Icon name="arrow-forward" size={16} color="textMuted" />
      <Text
        variant="figure"
        color={change.to > change.from ? 'success' : 'primary'}
        align="right"
        style={styles.amount}
      >
        {change.to}
      </Text>
    </Animated.View>
  );
}

interface RatingResultCardProps {
  result: RatingResult;
  onChangeAnswer: () => void;
}

export function RatingResultCard({ result, onChangeAnswer }: RatingResultCardProps): ReactElement {
  const [isExpanded, setIsExpanded] = useState(false);
  const isNarrow = useIsNarrow();
  const { changes } = result;
  const { title, text } = getRatingSummary(result, useToday());
  const visibleChanges = isExpanded ? changes : changes.slice(0, COLLAPSED_ROW_COUNT);
  useAnnouncement(`${title}. ${text}`);

  return (
    <Card>
      <CardHeading title={title} text={text} />
      {changes.length > 0 && (
        <View role="list" style={styles.rows}>
          {visibleChanges.map((change, rowIndex) => (
            <ChangeRow key={change.exerciseId} change={change} rowIndex={rowIndex} />
          ))}
        </View>
      )}
      <View style={styles.footer}>
        <Divider />
        <View style={styles.actions}>
          <Button
            title="Change my answer"
            variant="link"
            icon={isNarrow ? undefined : 'arrow-undo-outline'}
            onPress={onChangeAnswer}
            style={styles.action}
          />
          {visibleChanges.length < changes.length && (
            <Button
              title={`See all ${changes.length}`}
              label={`See all ${changes.length} changes`}
              variant="link"
              onPress={() => setIsExpanded(true)}
              style={styles.action}
            />
          )}
        </View>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  rows: { gap: spacing.xs },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  name: { flex: 1, paddingLeft: spacing.xxs },
  amount: { minWidth: 30 },
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: spacing.xs,
  },
  action: { paddingHorizontal: 0 },
  footer: { gap: spacing.xxs, marginBottom: -spacing.sm },
});
