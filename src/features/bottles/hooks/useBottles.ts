import type { Bottle } from '../../../domain/bottles/bottle';
import { sortBottlesByName } from '../../../domain/bottles/bottleOrder';
import { useAppStore } from '../../../store/StoreContext';

/** Returns undefined when bottleId is null or the bottle has been deleted. */
export function useBottle(bottleId: string | null): Bottle | undefined {
  return useAppStore((state) =>
    state.bottles.find(({ id }) => id === bottleId),
  );
}

/** Collation is slow on Hermes; this hook repeats it only when a bottle changes. */
export function useBottlesByName(): Bottle[] {
  const bottles = useAppStore((state) => state.bottles);
  return sortBottlesByName(bottles);
}
