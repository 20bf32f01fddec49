import { padTwoDigits } from '../calendar/calendarDate';
import { formatCount, joinParts } from '../text/textFormat';
import { MIN_JAR_COUNT, type PantryShelf } from './pantryShelf';
import {
  getRoundCount,
  getSessionDefinition,
  SESSION_DEFINITIONS,
  type SessionDefinition,
  type Track,
} from './sessionDefinitions';
import type { SessionRun } from './sessionRun';

export const TRACK_LABELS: Record<Track, string> = {
  foundations: 'Foundations',
  pantry: 'Pantry',
};

export const KIND_LABELS: Record<SessionDefinition['kind'], string> = {
  attention: 'Attention',
  description: 'Description',
  blind: 'Blind',
  memory: 'Memory',
};

/** Example: `Foundations 7 · Blind · 3 min`. */
export function formatSessionDetails({
  track,
  index,
  kind,
  maxMinutes,
}: SessionDefinition): string {
  return joinParts([
    `${TRACK_LABELS[track]} ${index}`,
    KIND_LABELS[kind],
    `${maxMinutes} min`,
  ]);
}

/** Example: `2 of 4 rounds kept`. */
export function formatRunProgress({
  sessionDefId,
  rounds,
}: SessionRun): string {
  const roundCount = getRoundCount(getSessionDefinition(sessionDefId));
  return rounds.length === 0
    ? 'Just started'
    : `${rounds.length} of ${formatCount(Math.max(roundCount, rounds.length), 'round')} kept`;
}

/** States how many items shelf needs to reach the next jar count. */
export function formatShelfReadiness({ items }: PantryShelf): string {
  const nextJarCount = SESSION_DEFINITIONS.find(
    ({ jarCount }) => jarCount > items.length,
  )?.jarCount;
  if (nextJarCount === undefined) {
    return 'Ready for every session';
  }
  const missingItems = formatCount(nextJarCount - items.length, 'more item');
  return nextJarCount === MIN_JAR_COUNT
    ? `Needs ${missingItems} to begin`
    : `Ready · ${missingItems} for ${nextJarCount}-jar sessions`;
}

/** Example: `1:05`. */
export function formatCountdown(totalSeconds: number): string {
  return `${Math.floor(totalSeconds / 60)}:${padTwoDigits(totalSeconds % 60)}`;
}
