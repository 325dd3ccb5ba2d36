import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Path, Rect } from 'react-native-svg';

import { Text } from '@/components/ui/Text';
import { spacing, useTheme } from '@/theme';

/** The app icon, drawn as in assets/icon.svg, beside the name. */
export function Wordmark(): ReactElement {
  const { colors } = useTheme();
  return (
    <View style={styles.wordmark}>
      <Svg width={28} height={28} viewBox="0 0 1024 1024">
        <Rect width={1024} height={1024} rx={260} fill={colors.primarySurface} />
        <Path
          d="M824 722H412A218 218 0 0 1 412 286A166 166 0 0 1 412 618A114 114 0 0 1 412 390A62 62 0 0 1 412 514"
          fill="none"
          stroke={colors.onPrimarySurface}
          strokeWidth={60}
          strokeLinecap="round"
        />
        <Circle cx={712} cy={566} r={88} fill={colors.decoration} />
      </Svg>
      <Text variant="headline" color="primary" style={styles.name}>
        Matwell
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  wordmark: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  name: { fontSize: 22, lineHeight: 28 },
});
