import type { Timestamp } from '../calendar/timestamp';
import { sanitizeText } from '../text/sanitizeText';
import type { Entry } from './entry';

/** The unvalidated state of the entry editor. Its id becomes the entry's id. */
export interface EntryDraft extends Entry {
  /** Text in the people input that is not yet an item of people. */
  pendingPerson: string;
}

export function createEmptyDraft(id: string, now: Timestamp): EntryDraft {
  return {
    id,
    subject: '',
    anchor: '',
    emotion: null,
    intensity: null,
    place: '',
    people: [],
    pendingPerson: '',
    bottleId: null,
    tagIds: [],
    isResurfacingEnabled: true,
    occurredAt: now,
    createdAt: now,
    updatedAt: now,
  };
}

/** Returns true when no field other than occurredAt has been filled in. */
export function isDraftEmpty(draft: EntryDraft): boolean {
  const emptyDraft = {
    ...createEmptyDraft(draft.id, draft.createdAt),
    occurredAt: draft.occurredAt,
  };
  return JSON.stringify(draft) === JSON.stringify(emptyDraft);
}

export function formatDraftTitle(draft: EntryDraft): string {
  return draft.subject.trim() || 'A smell without a name yet';
}

/** Appends name to people unless it is blank or already present in any letter case. */
export function addPerson(people: string[], name: string): string[] {
  const person = sanitizeText(name);
  const isDuplicate = people.some(
    (other) => other.toLowerCase() === person.toLowerCase(),
  );
  return person === '' || isDuplicate ? people : [...people, person];
}

/** Returns the input for entrySchema, with pendingPerson included in people. */
export function toEntryInput({ pendingPerson, ...entry }: EntryDraft): Entry {
  return { ...entry, people: addPerson(entry.people, pendingPerson) };
}
