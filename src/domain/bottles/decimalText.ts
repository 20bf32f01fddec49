const POINT_NOTATION = {
  pattern: /^-?(\d*|[1-9]\d{0,2}(,\d{3})+)(\.\d+)?$/,
  groupSeparator: ',',
};
const COMMA_NOTATION = {
  pattern: /^-?(\d*|[1-9]\d{0,2}(\.\d{3})+)(,\d+)?$/,
  groupSeparator: '.',
};

/**
 * Parses text in point or comma notation; decimalSeparator decides when both
 * match, as in `1,250`. Returns null when text is blank and NaN when it is invalid.
 */
export function parseDecimal(
  text: string,
  decimalSeparator: string,
): number | null {
  const trimmedText = text.trim();
  if (trimmedText === '') {
    return null;
  }
  const notations =
    decimalSeparator === ','
      ? [COMMA_NOTATION, POINT_NOTATION]
      : [POINT_NOTATION, COMMA_NOTATION];
  const notation = notations.find(({ pattern }) => pattern.test(trimmedText));
  if (notation === undefined) {
    return NaN;
  }
  return Number(
    trimmedText.replaceAll(notation.groupSeparator, '').replace(',', '.'),
  );
}

/** Converts pointText from point notation to the notation of decimalSeparator. */
export function localizeDecimal(
  pointText: string,
  decimalSeparator: string,
): string {
  return decimalSeparator === ','
    ? pointText.replace(/[.,]/g, (separator) => (separator === '.' ? ',' : '.'))
    : pointText;
}

/** Formats value without rounding or grouping. */
export function formatDecimal(value: number, decimalSeparator: string): string {
  return localizeDecimal(String(value), decimalSeparator);
}
