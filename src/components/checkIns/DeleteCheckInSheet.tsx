import type { ReactElement } from 'react';

import { ConfirmationSheet } from '@/components/ui/ConfirmationSheet';
import { useRuntime } from '@/hooks/useRuntime';
import { deleteCheckIn } from '@/stores/checkIns/checkInActions';
import { formatCount } from '@/text/format';
import type { CheckIn } from '@/types/checkIns';

import { formatHoldName } from './checkInText';

interface DeleteCheckInSheetProps {
  result: CheckIn;
  onClose: () => void;
  onDeleted?: () => void;
}

export function DeleteCheckInSheet({
  result,
  onClose,
  onDeleted,
}: DeleteCheckInSheetProps): ReactElement {
  const runtime = useRuntime();

  function deleteResult(): void {
    onClose();
    deleteCheckIn(runtime, result);
    onDeleted?.();
  }

  return (
    <ConfirmationSheet
      title="Delete this result?"
      text={`${formatHoldName(result)}, ${formatCount(result.seconds, 'second')}. Your other results stay.`}
      confirmTitle="Delete"
      cancelTitle="Keep it"
      isDestructive
      onConfirm={deleteResult}
      onCancel={onClose}
    />
  );
}
