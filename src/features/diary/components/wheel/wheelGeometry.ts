import {
  buildSectorPath,
  toCartesian,
  toPolar,
  type Point,
} from '../../../../domain/art/polarGeometry';
import { getItemAt } from '../../../../domain/collections/arrays';
import { EMOTIONS, type Emotion } from '../../../../domain/diary/emotion';

export const WHEEL_SIZE = 288;
const CENTER = WHEEL_SIZE / 2;
export const WHEEL_VIEW_BOX = `${-CENTER} ${-CENTER} ${WHEEL_SIZE} ${WHEEL_SIZE}`;

/** A stroke in the fill colour rounds the corners of a sector. */
export const SECTOR_STROKE_WIDTH = 6;

const INNER_RADIUS = 50;
const OUTER_RADIUS = 136;
const LABEL_RADIUS = 96;
const SECTOR_DEGREES = 360 / EMOTIONS.length;

function getCenterDegrees(emotion: Emotion): number {
  return EMOTIONS.indexOf(emotion) * SECTOR_DEGREES;
}

export function buildEmotionPath(emotion: Emotion): string {
  const strokeInset = SECTOR_STROKE_WIDTH / 2;
  return buildSectorPath({
    innerRadius: INNER_RADIUS + strokeInset,
    outerRadius: OUTER_RADIUS - strokeInset,
    startDegrees: getCenterDegrees(emotion) - SECTOR_DEGREES / 2,
    endDegrees: getCenterDegrees(emotion) + SECTOR_DEGREES / 2,
    edgeInset: strokeInset + 1.5,
  });
}

/** Returns the centre of the label, measured from the wheel's top left corner. */
export function getLabelPosition(emotion: Emotion): Point {
  const { x, y } = toCartesian(LABEL_RADIUS, getCenterDegrees(emotion));
  return { x: CENTER + x, y: CENTER + y };
}

/** Returns the emotion at a point measured from the top left corner, or null outside the ring. */
export function findEmotionAt({ x, y }: Point): Emotion | null {
  const { radius, angleDegrees } = toPolar({ x: x - CENTER, y: y - CENTER });
  if (radius < INNER_RADIUS || radius > CENTER) {
    return null;
  }
  return getItemAt(
    EMOTIONS,
    Math.round(angleDegrees / SECTOR_DEGREES) % EMOTIONS.length,
  );
}
