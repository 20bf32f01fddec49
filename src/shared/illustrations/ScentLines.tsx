import type { ReactNode } from 'react';
import { Path } from 'react-native-svg';

const LINE_OFFSETS = [-2, -1, 0, 1, 2];

interface ScentLinesProps {
  /** The point that the lines rise from. */
  x: number;
  y: number;
  height: number;
  color: string;
  isMirrored?: boolean;
}

export function ScentLines({
  x,
  y,
  height,
  color,
  isMirrored = false,
}: ScentLinesProps): ReactNode {
  const direction = isMirrored ? -1 : 1;
  const curves = LINE_OFFSETS.map((offset) => {
    const firstControl = `${x + direction * (6 * offset - 24)} ${y - height * 0.35}`;
    const secondControl = `${x + direction * (28 - 4 * offset)} ${y - height * 0.6}`;
    const end = `${x + direction * (2 + 7 * offset)} ${y - height + 5 * Math.abs(offset)}`;
    return `M${x + offset} ${y}C${firstControl} ${secondControl} ${end}`;
  });
  return (
    <Path d={curves.join('')} fill="none" stroke={color} strokeWidth={1.4} />
  );
}
