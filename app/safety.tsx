import type { ReactElement } from 'react';

import { DocumentScreen } from '@/components/legal/DocumentScreen';
import { SAFETY_NOTICE } from '@/components/legal/safetyNotice';
import { Banner } from '@/components/ui/Banner';

export default function SafetyRoute(): ReactElement {
  return (
    <DocumentScreen content={SAFETY_NOTICE}>
      <Banner
        icon="medkit-outline"
        title="Stop at once if you feel sharp pain, numbness, dizziness or chest pain"
        text="For chest pain or trouble breathing, call your emergency number."
      />
    </DocumentScreen>
  );
}
