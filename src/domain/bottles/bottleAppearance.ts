import silhouettes from '../../content/bottleSilhouettes.json';
import { createSeededRandom } from '../art/seededRandom';
import { groupBy } from '../collections/arrays';
import { getCard, getFamily, type FamilyId } from '../lexicon/lexicon';

export const ART_WIDTH = 120;
export const ART_HEIGHT = 150;

const LIQUID_BOTTOM_Y = 134;
const MAX_BAND_COUNT = 4;
const SILHOUETTES = Object.values(silhouettes);
const CAP_MATERIALS = [
  'lacquer',
  'brass',
  'steel',
  'wood',
  'enamel',
  'resin',
] as const;

export type CapMaterial = (typeof CAP_MATERIALS)[number];

interface BottleShape {
  bodyPath: string;
  bodyTopY: number;
  capPath: string;
  /** Moves capPath from the neck of its own silhouette to the neck of bodyPath. */
  capOffsetY: number;
  capMaterial: CapMaterial;
  liquidTopY: number;
  waveAmplitude: number;
}

/** Returns the geometry of a bottle, determined by name alone. */
export function buildBottleShape(name: string): BottleShape {
  const { pickItem, getNumber } = createSeededRandom(name.trim().normalize());
  const { bodyPath, bodyTopY } = pickItem(SILHOUETTES);
  const capSilhouette = pickItem(SILHOUETTES);
  return {
    bodyPath,
    bodyTopY,
    capPath: capSilhouette.capPath,
    capOffsetY: bodyTopY - capSilhouette.bodyTopY,
    capMaterial: pickItem(CAP_MATERIALS),
    liquidTopY: Math.round(
      bodyTopY + (LIQUID_BOTTOM_Y - bodyTopY) * getNumber(0.16, 0.3),
    ),
    waveAmplitude: pickItem([-9, -5, 5, 9]),
  };
}

/** Returns the area from the top edge of band bandIndex down; later bands are drawn over it. */
export function buildLiquidPath(
  { liquidTopY, waveAmplitude }: BottleShape,
  bandIndex: number,
  bandCount: number,
): string {
  const y = Math.round(
    liquidTopY + ((LIQUID_BOTTOM_Y - liquidTopY) * bandIndex) / bandCount,
  );
  const offset = bandIndex === 0 ? 0 : waveAmplitude * (-1) ** bandIndex;
  return `M0 ${y}C40 ${y + offset} 80 ${y - offset} ${ART_WIDTH} ${y}V${ART_HEIGHT}H0Z`;
}

function compareFamilyOrder(first: FamilyId, second: FamilyId): number {
  return getFamily(first).order - getFamily(second).order;
}

/** Returns the most frequent families of noteIds in lexicon order, independent of the order of noteIds. */
export function listBandFamilyIds(noteIds: readonly string[]): FamilyId[] {
  return [...groupBy(noteIds, (noteId) => getCard(noteId).familyId)]
    .sort(
      ([firstId, firstNotes], [secondId, secondNotes]) =>
        secondNotes.length - firstNotes.length ||
        compareFamilyOrder(firstId, secondId),
    )
    .slice(0, MAX_BAND_COUNT)
    .map(([familyId]) => familyId)
    .sort(compareFamilyOrder);
}
