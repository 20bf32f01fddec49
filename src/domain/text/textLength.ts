export function countCodePoints(text: string): number {
  return Array.from(text).length;
}

/**
 * Returns nextText cut to maxLength code points. The excess comes off the
 * inserted part, so typing in the middle of previousText never removes its end.
 */
export function limitTextChange(
  previousText: string,
  nextText: string,
  maxLength: number,
): string {
  const next = Array.from(nextText);
  if (next.length <= maxLength) {
    return nextText;
  }
  const previous = Array.from(previousText);
  const changeIndex = previous.findIndex(
    (character, index) => character !== next[index],
  );
  const maxSuffixLength =
    changeIndex === -1 ? 0 : previous.length - changeIndex;
  let suffixLength = 0;
  while (
    suffixLength < maxSuffixLength &&
    previous.at(-1 - suffixLength) === next.at(-1 - suffixLength)
  ) {
    suffixLength += 1;
  }
  return [
    ...next.slice(0, maxLength - suffixLength),
    ...next.slice(next.length - suffixLength),
  ].join('');
}

/** Cuts text to maxLength code points and appends an ellipsis if it was longer. */
export function truncateText(text: string, maxLength: number): string {
  const codePoints = Array.from(text);
  return codePoints.length <= maxLength
    ? text
    : `${codePoints.slice(0, maxLength).join('').trimEnd()}…`;
}
