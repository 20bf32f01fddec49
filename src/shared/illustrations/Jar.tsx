import type { ReactNode } from 'react';
import { useTheme } from 'react-native-paper';
import { G, Path, Rect } from 'react-native-svg';

const LID_COLORS = { light: '#D9C08E', dark: '#8F7A4A' };

interface JarProps {
  /** The centre of the jar's base. */
  x: number;
  y: number;
  scale: number;
  rotationDegrees?: number;
  /** The jar is empty when this is undefined. */
  contentColor?: string;
  hasLid?: boolean;
}

/** A jar that is 46 wide and 59 high at scale 1. */
export function Jar({
  x,
  y,
  scale,
  rotationDegrees = 0,
  contentColor,
  hasLid = true,
}: JarProps): ReactNode {
  const { colors, dark } = useTheme();
  return (
    <G
      transform={`translate(${x} ${y}) rotate(${rotationDegrees}) scale(${scale})`}
      strokeWidth={1.6 / scale}
    >
      <Path
        d="M-17 -50H17C17 -46 23 -45 23 -38V-7Q23 0 16 0H-16Q-23 0 -23 -7V-38C-23 -45 -17 -46 -17 -50Z"
        fill={colors.surface}
      />
      {contentColor !== undefined && (
        <Path
          d="M-19 -27Q-9 -33 0 -28T19 -29V-8Q19 -4 15 -4H-15Q-19 -4 -19 -8Z"
          fill={contentColor}
          stroke="none"
        />
      )}
      {hasLid && (
        <Rect
          x={-20}
          y={-59}
          width={40}
          height={9}
          rx={3}
          fill={dark ? LID_COLORS.dark : LID_COLORS.light}
        />
      )}
      <Path
        d="M-15 -38V-14"
        stroke={contentColor === undefined ? colors.outline : '#FFFFFF'}
        strokeOpacity={0.6}
        strokeWidth={2.2}
      />
    </G>
  );
}
