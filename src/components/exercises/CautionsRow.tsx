import { useState, type ReactElement } from 'react';

import { Button } from '@/components/ui/Button';
import { ListCard } from '@/components/ui/ListCard';
import { ListRow } from '@/components/ui/ListRow';
import { Sheet } from '@/components/ui/Sheet';
import { useRecords } from '@/hooks/useRecords';

import { CautionPicker } from './CautionPicker';
import { formatCautions } from './exerciseText';

/** Opens the picker in a sheet, for onboarding, where the Settings routes are not yet open. */
export function CautionsRow(): ReactElement {
  const cautions = useRecords((records) => records.preferences.cautions);
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  function closeSheet(): void {
    setIsSheetOpen(false);
  }

  return (
    <>
      <ListCard>
        <ListRow
          icon="shield-checkmark-outline"
          title="Go easy on my…"
          description={
            cautions.length > 0
              ? formatCautions(cautions)
              : 'Optional: neck, wrists, knees and more'
          }
          onPress={() => setIsSheetOpen(true)}
        />
      </ListCard>
      {isSheetOpen && (
        <Sheet
          title="Go easy on my…"
          onClose={closeSheet}
          actions={<Button title="Done" onPress={closeSheet} />}
        >
          <CautionPicker />
        </Sheet>
      )}
    </>
  );
}
