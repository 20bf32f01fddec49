import * as v from 'valibot';

import foundationsRecords from '../../content/sessions/foundations.json';
import pantryRecords from '../../content/sessions/pantry.json';
import { SHELF_COUNT } from './pantryShelf';

export const TRACKS = ['foundations', 'pantry'] as const;
export const FOUNDATIONS_ITEMS = ['Coffee', 'Lemon', 'Cloves', 'Mint'];

const sessionDefinitionSchema = v.object({
  id: v.string(),
  track: v.picklist(TRACKS),
  /** 1-based, within the track. */
  index: v.number(),
  kind: v.picklist(['attention', 'description', 'blind', 'memory']),
  jarCount: v.number(),
  maxMinutes: v.number(),
  delayMinutes: v.nullable(v.number()),
  timerSeconds: v.number(),
  title: v.string(),
  purpose: v.string(),
  setupSteps: v.array(v.string()),
  /** One per round. */
  prompts: v.array(v.string()),
  /** Attention and description only: the item of each round. */
  targets: v.optional(v.array(v.string()), []),
  /** Memory only: one per round, shown before the delay. */
  sniffPrompts: v.optional(v.array(v.string()), []),
  /** Memory only: shown during the delay. */
  waitPrompt: v.optional(v.string(), ''),
});

export type SessionDefinition = v.InferOutput<typeof sessionDefinitionSchema>;
export type Track = SessionDefinition['track'];

/** Foundations, then Pantry, each in index order. */
export const SESSION_DEFINITIONS: readonly SessionDefinition[] = v.parse(
  v.array(sessionDefinitionSchema),
  [...foundationsRecords, ...pantryRecords],
);

const definitionsById = new Map(
  SESSION_DEFINITIONS.map((definition) => [definition.id, definition]),
);

export function isSessionDefinitionId(text: string): boolean {
  return definitionsById.has(text);
}

export function getSessionDefinition(sessionDefId: string): SessionDefinition {
  const definition = definitionsById.get(sessionDefId);
  if (definition === undefined) {
    throw new Error(`sessionDefId "${sessionDefId}" has no definition`);
  }
  return definition;
}

export function getRoundCount(definition: SessionDefinition): number {
  return definition.prompts.length;
}

export function isScoredSession({ kind }: SessionDefinition): boolean {
  return kind === 'blind' || kind === 'memory';
}

/** Returns null for a Foundations session, which uses FOUNDATIONS_ITEMS. */
export function getDefaultShelfId({
  track,
  index,
}: SessionDefinition): number | null {
  return track === 'pantry' ? ((index - 1) % SHELF_COUNT) + 1 : null;
}
