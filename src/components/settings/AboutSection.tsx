import Constants from 'expo-constants';
import type { ReactElement } from 'react';

import { ListCard } from '@/components/ui/ListCard';
import { Text } from '@/components/ui/Text';

import { LinkRow } from './LinkRow';

export function AboutSection(): ReactElement {
  return (
    <>
      <ListCard title="About">
        <LinkRow title="Terms of use" icon="document-text-outline" href="/terms" />
        <LinkRow title="Privacy policy" icon="shield-checkmark-outline" href="/privacy" />
        <LinkRow title="Credits" icon="ribbon-outline" href="/credits" />
      </ListCard>
      <Text variant="caption" color="textMuted" align="center">
        Matwell {Constants.expoConfig?.version}
      </Text>
    </>
  );
}
