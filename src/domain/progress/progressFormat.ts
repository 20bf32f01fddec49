import { formatCount } from '../text/textFormat';

function appendUnit(text: string, count: number, unit: string): string {
  return count === 0 ? text : `${text} ${count} ${unit}`;
}

/** Uses the two largest units. Examples: `45 s`, `3 min 20 s`, `2 h`, `1 day 5 h`. */
export function formatDuration(durationMs: number): string {
  const seconds = Math.round(durationMs / 1000);
  const minutes = Math.floor(seconds / 60);
  const hours = Math.floor(minutes / 60);
  const days = Math.floor(hours / 24);
  if (days > 0) {
    return appendUnit(formatCount(days, 'day'), hours % 24, 'h');
  }
  if (hours > 0) {
    return appendUnit(`${hours} h`, minutes % 60, 'min');
  }
  if (minutes > 0) {
    return appendUnit(`${minutes} min`, seconds % 60, 's');
  }
  return `${seconds} s`;
}
