import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import type { Shortfall } from '@/engines/builder/shortfall';

import { formatShortfall } from './exerciseText';

/** Says why a workout is shorter, and links to the choices that make it so. */
export function ShortfallNotice({ shortfall }: { shortfall: Shortfall }): ReactElement {
  const { reason } = shortfall;
  const hasCautions = reason === 'cautions' || reason === 'cautionsAndHiddenExercises';
  const hasHidden = reason === 'hiddenExercises' || reason === 'cautionsAndHiddenExercises';

  if (!hasCautions && !hasHidden) return <Banner {...formatShortfall(shortfall)} />;
  return (
    <Banner {...formatShortfall(shortfall)}>
      {hasCautions && (
        <Button
          title="Go easy on my…"
          variant="link"
          onPress={() => router.navigate('/settings/cautions')}
        />
      )}
      {hasHidden && (
        <Button
          title="Hidden exercises"
          variant="link"
          onPress={() => router.navigate('/settings/hidden-exercises')}
        />
      )}
    </Banner>
  );
}
