import { getItemAt } from '../domain/collections/arrays';

function parseChannels(hexColor: string): number[] {
  return [1, 3, 5].map((offset) =>
    parseInt(hexColor.slice(offset, offset + 2), 16),
  );
}

/** Returns baseColor moved towards accentColor by ratio (0 to 1). All colours are `#RRGGBB`. */
export function mixColors(
  baseColor: string,
  accentColor: string,
  ratio: number,
): string {
  const accentChannels = parseChannels(accentColor);
  const hexChannels = parseChannels(baseColor).map((channel, index) =>
    Math.round(channel + (getItemAt(accentChannels, index) - channel) * ratio)
      .toString(16)
      .padStart(2, '0'),
  );
  return `#${hexChannels.join('')}`;
}
