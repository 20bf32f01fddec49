import { capitalizeText } from '../text/textFormat';

/** In wheel order: clockwise from the top. */
export const EMOTIONS = [
  'joy',
  'trust',
  'fear',
  'surprise',
  'sadness',
  'disgust',
  'anger',
  'anticipation',
] as const;
export type Emotion = (typeof EMOTIONS)[number];

export const INTENSITIES = [1, 2, 3] as const;
export type Intensity = (typeof INTENSITIES)[number];

export const INTENSITY_LABELS: Record<Intensity, string> = {
  1: 'Faint',
  2: 'Clear',
  3: 'Strong',
};

/** Examples: `Joy`, `Joy, strong`. */
export function formatEmotion(
  emotion: Emotion,
  intensity: Intensity | null = null,
): string {
  const name = capitalizeText(emotion);
  return intensity === null
    ? name
    : `${name}, ${INTENSITY_LABELS[intensity].toLowerCase()}`;
}
