import { buildBottle } from '../../../../test/support/builders/buildBottle';
import { mergeFirstUseDates } from '../cardUsage';

const entryDates = new Map([['rose', '2026-05-01']]);

it('counts the cards of both entries and bottles', () => {
  const bottles = [buildBottle({ noteIds: ['oud'] })];

  expect([...mergeFirstUseDates(entryDates, bottles).keys()]).toEqual([
    'rose',
    'oud',
  ]);
});

it('counts a card once when several records use it', () => {
  const bottles = [
    buildBottle({ noteIds: ['rose'] }),
    buildBottle({ noteIds: ['rose'] }),
  ];

  expect(mergeFirstUseDates(entryDates, bottles).size).toBe(1);
});

it('counts the notes of an archived bottle', () => {
  const bottles = [
    buildBottle({ noteIds: ['oud'], archivedAt: '2027-10-02T12:00:00+00:00' }),
  ];

  expect(mergeFirstUseDates(entryDates, bottles).has('oud')).toBe(true);
});

it.each([
  ['2025-01-01T00:30:00+09:00', '2025-01-01'],
  ['2027-01-01T12:00:00+00:00', '2026-05-01'],
])(
  'takes the earlier date when the bottle was created at %s',
  (createdAt, expectedDate) => {
    const bottles = [buildBottle({ noteIds: ['rose'], createdAt })];

    expect(mergeFirstUseDates(entryDates, bottles).get('rose')).toBe(
      expectedDate,
    );
  },
);
