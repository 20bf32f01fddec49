import { useId, type ReactNode } from 'react';
import { View } from 'react-native';
import { useTheme } from 'react-native-paper';
import Svg, {
  ClipPath,
  Defs,
  Ellipse,
  G,
  LinearGradient,
  Path,
  Stop,
} from 'react-native-svg';

import type { Bottle } from '../../../../domain/bottles/bottle';
import {
  ART_HEIGHT,
  ART_WIDTH,
  buildBottleShape,
  buildLiquidPath,
} from '../../../../domain/bottles/bottleAppearance';
import { CAP_COLORS, COLLAR_COLOR, listLiquidColors } from './bottleColors';

/** Shrinks the body outline to the inner wall of the glass. */
const LIQUID_INSET_TRANSFORM =
  'translate(60 87) scale(0.87 0.88) translate(-60 -87)';

interface BottleArtProps {
  bottle: Pick<Bottle, 'name' | 'noteIds'>;
  height: number;
}

export function BottleArt({
  bottle: { name, noteIds },
  height,
}: BottleArtProps): ReactNode {
  const { colors, dark } = useTheme();
  const clipId = useId();
  const gradientId = useId();
  const gradientFill = `url(#${gradientId})`;
  const shape = buildBottleShape(name);
  const liquidColors = listLiquidColors(noteIds);
  const collarPath = `M52 ${shape.bodyTopY - 11}h16v11h-16Z`;
  const capTransform = `translate(0 ${shape.capOffsetY})`;

  return (
    <View aria-hidden testID="bottle-art">
      <Svg
        width={(height * ART_WIDTH) / ART_HEIGHT}
        height={height}
        viewBox={`0 0 ${ART_WIDTH} ${ART_HEIGHT}`}
      >
        <Defs>
          <ClipPath id={clipId}>
            <Path d={shape.bodyPath} transform={LIQUID_INSET_TRANSFORM} />
          </ClipPath>
          <LinearGradient id={gradientId}>
            <Stop offset={0} stopColor="#FFFFFF" stopOpacity={0.05} />
            <Stop
              offset={0.16}
              stopColor="#FFFFFF"
              stopOpacity={dark ? 0.28 : 0.5}
            />
            <Stop offset={0.34} stopColor="#FFFFFF" stopOpacity={0.06} />
            <Stop offset={0.75} stopColor="#000000" stopOpacity={0} />
            <Stop offset={1} stopColor="#000000" stopOpacity={0.12} />
          </LinearGradient>
        </Defs>
        <Ellipse
          cx={60}
          cy={141}
          rx={42}
          ry={3.5}
          fill={colors.shadow}
          fillOpacity={dark ? 0.35 : 0.09}
        />
        <Path d={collarPath} fill={COLLAR_COLOR} />
        <Path d={collarPath} fill={gradientFill} />
        <Path
          d={shape.capPath}
          transform={capTransform}
          fill={CAP_COLORS[shape.capMaterial][dark ? 'dark' : 'light']}
        />
        <Path
          d={shape.capPath}
          transform={capTransform}
          fill={gradientFill}
          fillOpacity={0.6}
        />
        <Path
          d={shape.bodyPath}
          fill="#FFFFFF"
          fillOpacity={dark ? 0.08 : 0.7}
        />
        {/* The key discards the clip path that a native group caches. */}
        <G key={shape.bodyPath} clipPath={`url(#${clipId})`}>
          {liquidColors.map((color, index) => (
            <Path
              key={index}
              d={buildLiquidPath(shape, index, liquidColors.length)}
              fill={color}
            />
          ))}
        </G>
        <Path
          d={shape.bodyPath}
          fill={gradientFill}
          stroke={colors.onSurface}
          strokeOpacity={0.38}
          strokeWidth={1.1}
          strokeLinejoin="round"
        />
      </Svg>
    </View>
  );
}
