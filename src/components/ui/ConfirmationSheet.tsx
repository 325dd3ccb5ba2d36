import type { ReactElement, ReactNode } from 'react';

import { Button } from './Button';
import { Sheet } from './Sheet';

interface ConfirmationSheetProps {
  title: string;
  text: string;
  confirmTitle: string;
  cancelTitle?: string;
  isDestructive?: boolean;
  isBusy?: boolean;
  onConfirm: () => void;
  onCancel: () => void;
  children?: ReactNode;
}

export function ConfirmationSheet({
  confirmTitle,
  cancelTitle = 'Cancel',
  isDestructive = false,
  isBusy = false,
  onConfirm,
  onCancel,
  ...sheetProps
}: ConfirmationSheetProps): ReactElement {
  return (
    <Sheet
      {...sheetProps}
      onClose={onCancel}
      isDismissible={!isBusy}
      actions={
        <>
          <Button
            title={confirmTitle}
            variant={isDestructive ? 'destructive' : 'primary'}
            isBusy={isBusy}
            onPress={onConfirm}
          />
          <Button title={cancelTitle} variant="link" onPress={onCancel} />
        </>
      }
    />
  );
}
