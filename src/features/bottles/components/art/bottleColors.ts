import {
  listBandFamilyIds,
  type CapMaterial,
} from '../../../../domain/bottles/bottleAppearance';
import { getItemAt } from '../../../../domain/collections/arrays';
import { FAMILY_COLORS } from '../../../../theme';

export const COLLAR_COLOR = '#C9A55F';

const DEFAULT_LIQUID_COLOR = '#E3CF94';

export const CAP_COLORS: Record<CapMaterial, { light: string; dark: string }> =
  {
    lacquer: { light: '#27302D', dark: '#56635E' },
    brass: { light: COLLAR_COLOR, dark: COLLAR_COLOR },
    steel: { light: '#A3ADB0', dark: '#A3ADB0' },
    wood: { light: '#8A6242', dark: '#A17653' },
    enamel: { light: '#1F5A48', dark: '#3F8670' },
    resin: { light: '#74303C', dark: '#A04F5D' },
  };

/** Returns one colour per band, from top to bottom. */
export function listLiquidColors(noteIds: readonly string[]): string[] {
  return noteIds.length === 0
    ? [DEFAULT_LIQUID_COLOR]
    : listBandFamilyIds(noteIds).map((familyId) => FAMILY_COLORS[familyId]);
}

/** Returns the colour of the middle band. */
export function getBottleAccent(noteIds: readonly string[]): string {
  const liquidColors = listLiquidColors(noteIds);
  return getItemAt(liquidColors, Math.floor(liquidColors.length / 2));
}
