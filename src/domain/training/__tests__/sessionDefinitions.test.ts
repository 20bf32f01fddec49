import { removeDuplicates } from '../../collections/arrays';
import {
  getDefaultShelfId,
  getRoundCount,
  getSessionDefinition,
  SESSION_DEFINITIONS,
  type SessionDefinition,
  type Track,
} from '../sessionDefinitions';

const MARKING_SECONDS = 10;

function listTexts({
  title,
  purpose,
  setupSteps,
  sniffPrompts,
  waitPrompt,
  prompts,
}: SessionDefinition) {
  return [
    title,
    purpose,
    ...setupSteps,
    ...sniffPrompts,
    waitPrompt,
    ...prompts,
  ].filter(Boolean);
}

function listTrack(track: Track) {
  return SESSION_DEFINITIONS.filter((definition) => definition.track === track);
}

it('defines the kind, round count and delay of 14 Foundations sessions', () => {
  expect(
    listTrack('foundations').map((definition) => [
      definition.kind,
      getRoundCount(definition),
      definition.delayMinutes,
    ]),
  ).toEqual([
    ['attention', 2, null],
    ['attention', 4, null],
    ['attention', 4, null],
    ['description', 4, null],
    ['description', 4, null],
    ['description', 4, null],
    ['blind', 4, null],
    ['blind', 6, null],
    ['blind', 6, null],
    ['blind', 8, null],
    ['memory', 1, 1],
    ['memory', 2, 1],
    ['memory', 2, 2],
    ['memory', 3, 2],
  ]);
});

it('widens the 24 Pantry sessions from 4 jars to 6 and 8', () => {
  expect(
    listTrack('pantry').map((definition) => [
      definition.jarCount,
      getRoundCount(definition),
    ]),
  ).toEqual([
    ...Array(8).fill([4, 6]),
    ...Array(8).fill([6, 7]),
    ...Array(8).fill([8, 8]),
  ]);
});

it.each([
  ['foundations-07', null],
  ['pantry-01', 1],
  ['pantry-08', 8],
  ['pantry-09', 1],
  ['pantry-19', 3],
])('gives %s the default shelf %s', (sessionDefId, expectedShelfId) => {
  expect(getDefaultShelfId(getSessionDefinition(sessionDefId))).toBe(
    expectedShelfId,
  );
});

it.each(SESSION_DEFINITIONS)(
  'fits $id into five minutes with its delay',
  (definition) => {
    const { prompts, sniffPrompts, timerSeconds, delayMinutes, maxMinutes } =
      definition;
    const stepSeconds =
      (prompts.length + sniffPrompts.length) * (timerSeconds + MARKING_SECONDS);

    expect(stepSeconds / 60 + (delayMinutes ?? 0)).toBeLessThanOrEqual(
      maxMinutes,
    );
    expect(maxMinutes).toBeLessThanOrEqual(5);
  },
);

it('repeats no text', () => {
  const texts = SESSION_DEFINITIONS.flatMap(listTexts);

  expect(removeDuplicates(texts)).toEqual(texts);
});

it('uses no medical vocabulary', () => {
  expect(SESSION_DEFINITIONS.flatMap(listTexts).join('\n')).not.toMatch(
    /\b(cure|heal|therap|treat|recover|restor|diagnos|symptom|anosmia|brain)/i,
  );
});
