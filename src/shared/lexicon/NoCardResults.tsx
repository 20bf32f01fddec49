import type { ReactNode } from 'react';

import { EmptyState } from '../feedback/EmptyState';
import { NoResultsIllustration } from '../illustrations/NoResultsIllustration';

export function NoCardResults(): ReactNode {
  return (
    <EmptyState
      isInline
      illustration={<NoResultsIllustration />}
      title="No note by that name"
      message="Try a word for how it smells, such as waxy, green or smoky."
    />
  );
}
