import type { SeededRandom } from '../../src/domain/art/seededRandom';
import {
  addDays,
  type CalendarDate,
} from '../../src/domain/calendar/calendarDate';
import { buildTime } from '../../src/domain/calendar/timestamp';
import {
  createRange,
  removeDuplicates,
} from '../../src/domain/collections/arrays';
import { EMOTIONS, INTENSITIES } from '../../src/domain/diary/emotion';
import type { Entry } from '../../src/domain/diary/entry';
import { CARDS } from '../../src/domain/lexicon/lexicon';
import { generateId } from './generateId';

const DIARY_DAY_COUNT = 3650;
const LOCATIONS = [
  'kitchen',
  'market',
  'harbour',
  'stairwell',
  'café',
  'orchard',
  'library',
  'station',
];
const ADJECTIVES = [
  'colder',
  'sweeter',
  'damp',
  'further away',
  'burnt',
  'greener',
  'older',
];
const PEOPLE = ['Gran', 'Mum', 'Dad', 'The neighbours'];

function generateEntry(random: SeededRandom, today: CalendarDate): Entry {
  const { getInteger, pickItem } = random;
  const date = addDays(today, -getInteger(1, DIARY_DAY_COUNT));
  const timestamp = `${date}T${buildTime(getInteger(6, 23), getInteger(0, 59))}:00+00:00`;
  const emotion = pickItem([...EMOTIONS, null]);
  return {
    id: generateId(random),
    subject: `${pickItem(CARDS).term} in the ${pickItem(LOCATIONS)}`,
    anchor: `It smelled like ${pickItem(CARDS).term.toLowerCase()}, but ${pickItem(ADJECTIVES)}.`,
    emotion,
    intensity: emotion === null ? null : pickItem(INTENSITIES),
    place: `The ${pickItem(LOCATIONS)} at number ${getInteger(1, 40)}`,
    people: getInteger(0, 2) === 0 ? [pickItem(PEOPLE)] : [],
    bottleId: null,
    tagIds: removeDuplicates(
      createRange(getInteger(0, 4)).map(() => pickItem(CARDS).id),
    ),
    isResurfacingEnabled: getInteger(0, 49) > 0,
    occurredAt: timestamp,
    createdAt: timestamp,
    updatedAt: timestamp,
  };
}

/** Returns entryCount entries spread over the ten years before today. */
export function generateEntries(
  random: SeededRandom,
  today: CalendarDate,
  entryCount: number,
): Entry[] {
  return createRange(entryCount).map(() => generateEntry(random, today));
}
