import type { ReactElement } from 'react';

import { ListCard } from '@/components/ui/ListCard';
import { useMediaSize } from '@/hooks/useMediaSize';
import { usePlanRecords } from '@/hooks/useRecords';
import { formatMegabytes } from '@/text/formatMegabytes';

import { LinkRow } from './LinkRow';
import { formatMeasurements } from './settingsLabels';

export function DataSection(): ReactElement {
  const { profile } = usePlanRecords();
  const mediaByteCount = useMediaSize();
  return (
    <ListCard title="On this phone">
      <LinkRow
        title="Height and weight"
        value={formatMeasurements(profile) || 'Not set'}
        icon="body-outline"
        href="/settings/measurements"
      />
      <LinkRow
        title="Downloaded media"
        value={formatMegabytes(mediaByteCount)}
        icon="cloud-download-outline"
        href="/settings/media"
      />
      <LinkRow title="Backup" icon="archive-outline" href="/settings/backup" />
    </ListCard>
  );
}
