import type { ReactNode } from 'react';

import { AppIconButton } from '../controls/AppIconButton';
import { useDisclosure } from '../hooks/useDisclosure';
import { ConfirmationSheet } from './ConfirmationSheet';

export interface DeleteButtonProps {
  /** What users call the record, such as `smell`. */
  recordName: string;
  message: string;
  onDelete: () => Promise<void>;
}

/** A header button that calls onDelete after a confirmation. */
export function DeleteButton({
  recordName,
  message,
  onDelete,
}: DeleteButtonProps): ReactNode {
  const sheet = useDisclosure();
  return (
    <>
      <AppIconButton
        icon="trash-can-outline"
        label="Delete"
        onPress={sheet.open}
      />
      <ConfirmationSheet
        isOpen={sheet.isOpen}
        onClose={sheet.close}
        title={`Delete this ${recordName}?`}
        message={message}
        confirmLabel={`Delete ${recordName}`}
        onConfirm={onDelete}
      />
    </>
  );
}
