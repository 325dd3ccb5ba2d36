import { Stack } from 'expo-router';
import type { ReactElement } from 'react';

import { useStackOptions } from '@/components/app/useStackOptions';

export default function OnboardingLayout(): ReactElement {
  return <Stack screenOptions={useStackOptions()} />;
}
