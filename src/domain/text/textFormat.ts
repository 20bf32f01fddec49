const integerFormat = new Intl.NumberFormat('en-GB');

/** Examples: `1 smell`, `1,200 smells`. */
export function formatCount(
  count: number,
  singular: string,
  plural = `${singular}s`,
): string {
  return `${integerFormat.format(count)} ${count === 1 ? singular : plural}`;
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
