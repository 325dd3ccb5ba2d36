import type { ReactElement } from 'react';
import { View } from 'react-native';

import { CAUTION_DESCRIPTIONS } from '@/components/exercises/cautionDescriptions';
import { Chip } from '@/components/ui/Chip';
import { Icon } from '@/components/ui/Icon';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { Text } from '@/components/ui/Text';
import { useRecords } from '@/hooks/useRecords';
import { useRuntime } from '@/hooks/useRuntime';
import { setCaution } from '@/stores/exercises/preferenceActions';
import { CAUTION_LABELS } from '@/text/labels';
import { createThemedStyles, radii, spacing } from '@/theme';
import { CAUTIONS } from '@/types/catalog';

const TITLE = 'Anything to go easy on?';

/** The optional cautions under the level question, with a note on those that are chosen. */
export function CautionChips(): ReactElement {
  const styles = useStyles();
  const runtime = useRuntime();
  const cautions = useRecords((records) => records.preferences.cautions);

  return (
    <View style={styles.section}>
      <SectionHeader title={TITLE} detail="Optional" />
      <View role="group" aria-label={TITLE} style={styles.chips}>
        {CAUTIONS.map((caution) => {
          const isChosen = cautions.includes(caution);
          return (
            <Chip
              key={caution}
              role="checkbox"
              title={CAUTION_LABELS[caution]}
              isLarge
              isSelected={isChosen}
              onPress={() => setCaution(runtime, caution, !isChosen)}
              style={styles.chip}
            />
          );
        })}
      </View>
      {cautions.length > 0 && (
        <View accessible style={styles.note}>
          <Icon name="swap-horizontal" size={20} color="accent" />
          <View style={styles.noteTexts}>
            <Text variant="labelSmall">We'll choose other moves for you</Text>
            {cautions.map((caution) => (
              <Text key={caution} variant="caption" color="textMuted">
                {CAUTION_DESCRIPTIONS[caution]}.
              </Text>
            ))}
          </View>
        </View>
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  section: { gap: spacing.sm, paddingTop: spacing.sm },
  chips: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.xs },
  chip: { flexGrow: 1, minWidth: '28%' },
  note: {
    flexDirection: 'row',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radii.cell,
    backgroundColor: colors.stage,
  },
  noteTexts: { flex: 1, gap: 2 },
}));
