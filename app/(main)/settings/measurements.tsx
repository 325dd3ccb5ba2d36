import type { ReactElement } from 'react';

import { parseMeasurements } from '@/components/fields/measurements';
import { MeasurementsField } from '@/components/fields/MeasurementsField';
import { SettingsFormScreen } from '@/components/settings/SettingsFormScreen';
import { useRuntime } from '@/hooks/useRuntime';
import { updateProfile } from '@/stores/settings/settingsActions';

export default function MeasurementsSettingsRoute(): ReactElement {
  const runtime = useRuntime();
  return (
    <SettingsFormScreen
      title="Height and weight"
      subtitle="Just for your own record. They stay on this phone and don't change your plan."
      onSave={(values) => updateProfile(runtime, parseMeasurements(values))}
    >
      <MeasurementsField />
    </SettingsFormScreen>
  );
}
