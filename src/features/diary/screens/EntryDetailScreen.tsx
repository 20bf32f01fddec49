import type { ReactNode } from 'react';

import type { ScreenProps } from '../../../shared';
import { EntryDetail } from '../components/detail/EntryDetail';
import { EntryLoader } from '../components/EntryLoader';

export function EntryDetailScreen({
  route,
}: ScreenProps<'EntryDetail'>): ReactNode {
  return (
    <EntryLoader entryId={route.params.entryId}>
      {(entry) => <EntryDetail entry={entry} />}
    </EntryLoader>
  );
}
