import { buildSessionRun } from '../../../../test/support/builders/buildSessionRun';
import { listPantryShelves } from '../../training/pantryShelf';
import { listShelfScores } from '../shelfScores';

const shelves = listPantryShelves([]);

it('pools the rounds of a shelf instead of averaging its runs', () => {
  const runs = [
    buildSessionRun({ shelfId: 1, hitCount: 1 }),
    buildSessionRun({ shelfId: 1, hitCount: 1, missCount: 4 }),
  ];

  expect(listShelfScores(runs, shelves)).toMatchObject([
    { hitCount: 2, roundCount: 6 },
  ]);
});

it('scores each shelf separately, in shelf order', () => {
  const runs = [
    buildSessionRun({ shelfId: 5, missCount: 2 }),
    buildSessionRun({ shelfId: 2, hitCount: 3 }),
  ];

  expect(listShelfScores(runs, shelves)).toMatchObject([
    { shelf: { id: 2 }, hitCount: 3, roundCount: 3 },
    { shelf: { id: 5 }, hitCount: 0, roundCount: 2 },
  ]);
});

it('uses the shelfId of the run, not the default shelf of its session', () => {
  const run = buildSessionRun({
    sessionDefId: 'pantry-01',
    shelfId: 4,
    hitCount: 1,
  });

  expect(listShelfScores([run], shelves)).toMatchObject([{ shelf: { id: 4 } }]);
});

it('omits a shelf without runs', () => {
  expect(listShelfScores([], shelves)).toEqual([]);
});

it('assigns a Foundations run to no shelf', () => {
  expect(listShelfScores([buildSessionRun({ hitCount: 4 })], shelves)).toEqual(
    [],
  );
});
