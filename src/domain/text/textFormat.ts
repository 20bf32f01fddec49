const integerFormat = new Intl.NumberFormat('en-GB');

/** Example: `1,200`. */
export function formatInteger(value: number): string {
  return integerFormat.format(value);
}

export function formatPercentage(ratio: number): string {
  return `${Math.round(ratio * 100)}%`;
}

/** Examples: `1 smell`, `1,200 smells`. */
export function formatCount(
  count: number,
  singular: string,
  plural = `${singular}s`,
): string {
  return `${formatInteger(count)} ${count === 1 ? singular : plural}`;
}

/** Joins the parts that are neither null nor empty. */
export function joinParts(
  parts: readonly (string | null)[],
  separator = ' · ',
): string {
  return parts.filter(Boolean).join(separator);
}

export function capitalizeText(text: string): string {
  return text.charAt(0).toUpperCase() + text.slice(1);
}
