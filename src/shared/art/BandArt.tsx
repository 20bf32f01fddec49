import type { ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { G, Path } from 'react-native-svg';

import {
  BAND_HEIGHT,
  BAND_WIDTH,
  buildBandPaths,
} from '../../domain/art/bandGeometry';

interface BandArtProps {
  seed: string;
  /** One band is drawn per colour. */
  colors: readonly string[];
  height: number;
}

export function BandArt({ seed, colors, height }: BandArtProps): ReactNode {
  return (
    <View aria-hidden>
      <Svg
        width="100%"
        height={height}
        viewBox={`0 0 ${BAND_WIDTH} ${BAND_HEIGHT}`}
        preserveAspectRatio="none"
      >
        {colors.map((color, index) => {
          const { fillPath, strokePath } = buildBandPaths(seed, index);
          return (
            <G key={index}>
              <Path d={fillPath} fill={color} fillOpacity={0.2} />
              <Path
                d={strokePath}
                fill="none"
                stroke={color}
                strokeOpacity={0.75}
                vectorEffect="non-scaling-stroke"
              />
            </G>
          );
        })}
      </Svg>
    </View>
  );
}
