import * as v from 'valibot';

import type { SqlExecutor } from '../../src/db/database';
import { upsertDocuments } from '../../src/db/repositories/documentRepository';
import { upsertEntries } from '../../src/db/repositories/entryRepository';
import { upsertWears } from '../../src/db/repositories/wearRepository';
import { createSeededRandom } from '../../src/domain/art/seededRandom';
import {
  bottleSchema,
  SEASONS,
  type Bottle,
  type Season,
} from '../../src/domain/bottles/bottle';
import {
  addDays,
  parseDate,
  type CalendarDate,
} from '../../src/domain/calendar/calendarDate';
import {
  getLocalDate,
  type Timestamp,
} from '../../src/domain/calendar/timestamp';
import { createRange, getItemAt } from '../../src/domain/collections/arrays';
import templates from './bottles.json';
import { buildSampleEntries } from './sampleEntries';

type BottleTemplate = (typeof templates)[number];

const LOG_DAY_COUNT = 730;
const DAILY_WEAR_PROBABILITY = 0.7;
const LINKED_ENTRY_INTERVAL = 2;

function getBottleId({ name }: BottleTemplate): string {
  return `sample:${name}`;
}

/** Northern hemisphere: spring starts in March. */
function getSeason(date: CalendarDate): Season {
  const monthsSinceMarch = (parseDate(date).month + 9) % 12;
  return getItemAt(SEASONS, Math.floor(monthsSinceMarch / 3));
}

function buildSampleBottle(
  template: BottleTemplate,
  today: CalendarDate,
): Bottle {
  const getPastTimestamp = (daysAgo: number): Timestamp =>
    `${addDays(today, -daysAgo)}T12:00:00+00:00`;
  return v.parse(bottleSchema, {
    ...template,
    id: getBottleId(template),
    currency: '£',
    createdAt: getPastTimestamp(template.ageDays),
    archivedAt: template.isArchived
      ? getPastTimestamp(template.idleDays)
      : null,
  });
}

/** Picks at most one bottle a day, by wearWeight, from those in season and in use. */
function buildWearLog(today: CalendarDate): Map<CalendarDate, string> {
  const { getNumber, pickItem } = createSeededRandom('sample:wears');
  const bottleIdsByDate = new Map<CalendarDate, string>();
  for (let daysAgo = 1; daysAgo <= LOG_DAY_COUNT; daysAgo += 1) {
    const date = addDays(today, -daysAgo);
    const candidates = templates
      .filter(
        ({ ageDays, idleDays = 0 }) =>
          daysAgo <= ageDays && daysAgo >= idleDays,
      )
      .filter(({ seasons }) => seasons.includes(getSeason(date)))
      .flatMap((template) =>
        createRange(template.wearWeight).map(() => template),
      );
    if (getNumber(0, 1) < DAILY_WEAR_PROBABILITY) {
      bottleIdsByDate.set(date, getBottleId(pickItem(candidates)));
    }
  }
  return bottleIdsByDate;
}

/** Also links some sample entries to the bottle worn on their date. */
export async function insertSampleBottles(
  executor: SqlExecutor,
  today: CalendarDate,
): Promise<void> {
  const entries = buildSampleEntries(today);
  const firstBottleId = getBottleId(getItemAt(templates, 0));
  const bottleIdsByDate = buildWearLog(today)
    .set(today, firstBottleId)
    .set(getLocalDate(getItemAt(entries, 0).occurredAt), firstBottleId);

  await upsertDocuments(
    executor,
    'bottles',
    templates.map((template) => buildSampleBottle(template, today)),
  );
  await upsertWears(
    executor,
    [...bottleIdsByDate].map(([wornOn, bottleId]) => ({
      id: `sample:wear-${wornOn}`,
      bottleId,
      wornOn,
    })),
  );
  await upsertEntries(
    executor,
    entries
      .filter((_, index) => index % LINKED_ENTRY_INTERVAL === 0)
      .map((entry) => ({
        ...entry,
        bottleId: bottleIdsByDate.get(getLocalDate(entry.occurredAt)) ?? null,
      })),
  );
}
