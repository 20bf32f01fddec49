import { getItemAt } from '../../../../domain/collections/arrays';
import { getItemAccent } from '../../../../shared';
import { FAMILY_COLORS, mixColors } from '../../../../theme';

const SHADE_RATIO = 0.45;
const SHADE_COLORS = [
  FAMILY_COLORS.citrus,
  FAMILY_COLORS.roasted,
  FAMILY_COLORS.sweet,
];

/** Returns the family colour of each of items. Repeats are shaded, so that a shelf of one family is not monochrome. */
export function listJarColors(items: readonly string[]): string[] {
  const familyColors = items.map((item) => getItemAccent(item).color);
  return familyColors.map((color, index) => {
    const repeatCount = familyColors
      .slice(0, index)
      .filter((other) => other === color).length;
    const shades = [color, ...SHADE_COLORS];
    return mixColors(
      color,
      getItemAt(shades, repeatCount % shades.length),
      SHADE_RATIO,
    );
  });
}
