import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Svg, { Circle, Path, Rect } from 'react-native-svg';

import { Text } from '@/components/ui/Text';
import { spacing, useTheme } from '@/theme';

import { CODE_LENGTH } from '../../../server/src/common/signInRules';

/** On a shorter screen, or with larger text, the picture would push the field behind the keyboard. */
const MIN_WINDOW_HEIGHT_FOR_PICTURE = 760;

function EnvelopePicture(): ReactElement {
  const { colors } = useTheme();
  return (
    <View aria-hidden style={styles.picture}>
      <Svg width={101} height={90} viewBox="0 0 112 100">
        <Path d="M0 41 50 3a10 10 0 0 1 12 0l50 38v20H0z" fill={colors.decoration} />
        <Rect x={14} y={11} width={84} height={70} rx={8} fill={colors.onPrimarySurface} />
        {Array.from({ length: CODE_LENGTH }, (_, dotIndex) => (
          <Circle
            key={dotIndex}
            cx={28.5 + dotIndex * 11}
            cy={33}
            r={3.5}
            fill={colors.primarySurface}
          />
        ))}
        <Path
          d="m0 41 52 30a8 8 0 0 0 8 0l52-30v47a12 12 0 0 1-12 12H12A12 12 0 0 1 0 88z"
          fill={colors.primarySurface}
        />
      </Svg>
    </View>
  );
}

interface SignInHeadingProps {
  title: string;
  children: ReactNode;
}

export function SignInHeading({ title, children }: SignInHeadingProps): ReactElement {
  const { height, fontScale } = useWindowDimensions();
  return (
    <View style={styles.heading}>
      {height / fontScale >= MIN_WINDOW_HEIGHT_FOR_PICTURE && <EnvelopePicture />}
      <Text variant="headline" role="heading" align="center">
        {title}
      </Text>
      <Text color="textMuted" align="center">
        {children}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { gap: spacing.xs },
  picture: { alignSelf: 'center', paddingBottom: spacing.sm },
});
