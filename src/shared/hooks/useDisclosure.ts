import { useState } from 'react';

interface Disclosure {
  isOpen: boolean;
  open: () => void;
  close: () => void;
}

/** Holds the open state of a sheet or picker. */
export function useDisclosure(isInitiallyOpen = false): Disclosure {
  const [isOpen, setIsOpen] = useState(isInitiallyOpen);
  return { isOpen, open: () => setIsOpen(true), close: () => setIsOpen(false) };
}
