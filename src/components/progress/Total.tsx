import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/ui/Text';
import { formatInteger } from '@/text/format';

interface TotalProps {
  count: number;
  singular: string;
  plural: string;
}

export function Total({ count, singular, plural }: TotalProps): ReactElement {
  const figure = formatInteger(count);
  const unit = count === 1 ? singular : plural;
  return (
    <View accessible role="img" aria-label={`${figure} ${unit}`} style={styles.total}>
      <Text variant="figure" color="primary">
        {figure}
      </Text>
      <Text variant="caption" color="textMuted">
        {unit}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({ total: { flexGrow: 1, alignItems: 'center' } });
