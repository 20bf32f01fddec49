import type { SeededRandom } from '../../src/domain/art/seededRandom';

/** Returns a random id in UUID format, so that index locality matches real data. */
export function generateId({ getInteger }: SeededRandom): string {
  return 'xxxxxxxx-xxxx-4xxx-8xxx-xxxxxxxxxxxx'.replace(/x/g, () =>
    getInteger(0, 15).toString(16),
  );
}
