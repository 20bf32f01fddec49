import type { DeleteButtonProps } from '../../../shared';
import { useAppStore } from '../../../store/StoreContext';

export function useEntryDeletion(entryId: string): DeleteButtonProps {
  const deleteEntry = useAppStore((state) => state.deleteEntry);
  return {
    recordName: 'smell',
    message:
      'It leaves your diary for good, along with any lines you have added to it.',
    onDelete: () => deleteEntry(entryId),
  };
}
