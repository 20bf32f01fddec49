import type { SliceContext } from '../storeTypes';

export interface SheetSlice {
  openSheetCount: number;
  /** Counts one open sheet until the returned function is called. */
  registerOpenSheet: () => () => void;
}

export function createSheetSlice({ setState }: SliceContext): SheetSlice {
  function addToCount(delta: number): void {
    setState(({ openSheetCount }) => ({
      openSheetCount: openSheetCount + delta,
    }));
  }

  return {
    openSheetCount: 0,

    registerOpenSheet() {
      addToCount(1);
      return () => addToCount(-1);
    },
  };
}
