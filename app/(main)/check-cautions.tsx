import type { ReactElement } from 'react';

import { CautionPicker } from '@/components/exercises/CautionPicker';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { goBack } from '@/components/ui/navigation';
import { Screen } from '@/components/ui/Screen';
import { showToast } from '@/components/ui/Toast';
import { TopBar } from '@/components/ui/TopBar';
import { useRuntime } from '@/hooks/useRuntime';
import { confirmCautions } from '@/stores/records/damageActions';

/** Opens in place of a workout after the stored cautions were unreadable. */
export default function CheckCautionsRoute(): ReactElement {
  const runtime = useRuntime();

  function confirmAndGoBack(): void {
    confirmCautions(runtime);
    showToast('Thank you', 'Your workout is ready to start.');
    goBack();
  }

  return (
    <Screen
      header={<TopBar title="Go easy on my…" />}
      footer={<Button title="That's everything" onPress={confirmAndGoBack} />}
    >
      <Banner
        title="One check before you start"
        text="We couldn't read your saved cautions. Please choose any that apply again."
      />
      <CautionPicker />
    </Screen>
  );
}
