import type { Emotion } from '../../domain/diary/emotion';
import { EMOTION_COLORS } from '../../theme';
import { LIGHT_PALETTE } from '../../theme/palette';

/** Stands for an entry without an emotion in art and charts, in both themes. */
const NEUTRAL_COLOR = LIGHT_PALETTE.outline;

export function getEmotionColor(emotion: Emotion | null): string {
  return emotion === null ? NEUTRAL_COLOR : EMOTION_COLORS[emotion];
}

/** Returns the accentColor of a Card, which stays untinted when emotion is null. */
export function getEmotionAccent(emotion: Emotion | null): string | undefined {
  return emotion === null ? undefined : EMOTION_COLORS[emotion];
}
