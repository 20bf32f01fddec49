import type { ReactNode } from 'react';

import { getSessionDefinition } from '../../../../domain/training/sessionDefinitions';
import type { SessionRun } from '../../../../domain/training/sessionRun';
import { formatRunProgress } from '../../../../domain/training/trainingFormat';
import { ListRow, RowGroup, useAppNavigation } from '../../../../shared';
import { RowActionLabel } from '../RowActionLabel';
import { StatusBadge } from '../StatusBadge';

/** Offers run above the list, where its own row may be out of view. */
export function ActiveRunCard({ run }: { run: SessionRun }): ReactNode {
  const navigation = useAppNavigation();
  const { id, title } = getSessionDefinition(run.sessionDefId);
  const progress = formatRunProgress(run);
  return (
    <RowGroup>
      <ListRow
        aria-label={`Resume ${title}, ${progress}`}
        title={title}
        subtitle={progress}
        leading={<StatusBadge tone="primary" content="pause" />}
        trailing={<RowActionLabel label="Resume" />}
        onPress={() =>
          navigation.navigate('SessionRunner', { sessionDefId: id })
        }
      />
    </RowGroup>
  );
}
