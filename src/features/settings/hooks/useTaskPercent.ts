import type { DataTaskKind } from '../../../store/slices/backupSlice';
import { useAppStore } from '../../../store/StoreContext';

/** Returns the progress from 0 to 100, or null when no task of kind is running. */
export function useTaskPercent(kind: DataTaskKind): number | null {
  return useAppStore(({ dataTask }) =>
    dataTask?.kind === kind ? Math.round(dataTask.progress * 100) : null,
  );
}
