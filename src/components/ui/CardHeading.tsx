import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Text } from './Text';

export function CardHeading({ title, text }: { title: string; text: string }): ReactElement {
  return (
    <View>
      <Text variant="title" role="heading">
        {title}
      </Text>
      <Text variant="bodySmall" color="textMuted">
        {text}
      </Text>
    </View>
  );
}
