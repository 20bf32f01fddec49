import type { ReactNode } from 'react';
import { View } from 'react-native';

import { joinParts } from '../../../../domain/text/textFormat';
import {
  getSessionDefinition,
  isScoredSession,
} from '../../../../domain/training/sessionDefinitions';
import type { Round, SessionRun } from '../../../../domain/training/sessionRun';
import {
  ItemIconTile,
  ListRow,
  RowGroup,
  SectionHeader,
} from '../../../../shared';
import { StatusBadge } from '../StatusBadge';

function formatOutcome({ answer, hit }: Round, isScored: boolean): string {
  if (!isScored) {
    return joinParts([
      hit ? 'Got it' : 'Not this time',
      answer && `closest to ${answer}`,
    ]);
  }
  if (hit) {
    return 'Hit';
  }
  return answer === null
    ? 'Miss, you couldn’t tell'
    : `Miss, you said ${answer}`;
}

export function RoundList({ run }: { run: SessionRun }): ReactNode {
  if (run.rounds.length === 0) {
    return null;
  }
  const isScored = isScoredSession(getSessionDefinition(run.sessionDefId));
  const missTone = isScored ? 'error' : 'neutral';
  return (
    <View>
      <SectionHeader title="Round by round" />
      <RowGroup>
        {run.rounds.map((round, index) => (
          <ListRow
            key={index}
            accessible
            title={round.target}
            subtitle={`Round ${index + 1} · ${formatOutcome(round, isScored)}`}
            leading={<ItemIconTile itemName={round.target} />}
            trailing={
              <StatusBadge
                tone={round.hit ? 'success' : missTone}
                content={round.hit ? 'check' : 'close'}
              />
            }
          />
        ))}
      </RowGroup>
    </View>
  );
}
