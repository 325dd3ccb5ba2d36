import { Image, type ImageProps } from 'expo-image';
import type { ReactElement } from 'react';

import { stillAssets } from '@/catalog/stillAssets';
import { useTheme } from '@/theme';

interface StillProps {
  exerciseId: string;
  style: ImageProps['style'];
}

/** The bare image of an exercise in the current theme, for `ExercisePicture` and its thumbnail. */
export function Still({ exerciseId, style }: StillProps): ReactElement {
  const { name: themeName } = useTheme();
  return (
    <Image
      source={stillAssets[themeName][exerciseId]}
      contentFit="contain"
      accessibilityLabel=""
      aria-hidden
      style={style}
    />
  );
}
