import { Fragment, type ReactNode } from 'react';

import { createRange, getItemAt } from '../../../../domain/collections/arrays';
import { IllustrationFrame, Jar, ScentLines } from '../../../../shared';
import { listJarColors } from './listJarColors';

const CENTER_X = 150;
const BASELINE_Y = 200;
const MAX_JARS_PER_ROW = 4;
const JAR_HEIGHT = 59;
const JAR_PITCH = 52;
const SCENT_HEIGHT_RATIOS = [0.7, 1, 0.92, 0.64];
const ONE_ROW_LAYOUT = { scale: 1.14, scentHeight: 98 };
const TWO_ROW_LAYOUT = { scale: 0.96, scentHeight: 66 };

/** One jar for each of items, and at least four. Further jars stand on top of the first four. */
export function JarsIllustration({
  items,
}: {
  items: readonly string[];
}): ReactNode {
  const colors = listJarColors(items);
  const bottomRow = createRange(MAX_JARS_PER_ROW).map((index) => colors[index]);
  const rows = [bottomRow, colors.slice(MAX_JARS_PER_ROW)].filter(
    (row) => row.length > 0,
  );
  const { scale, scentHeight } =
    rows.length === 1 ? ONE_ROW_LAYOUT : TWO_ROW_LAYOUT;

  return (
    <IllustrationFrame>
      {rows.map((row, rowIndex) =>
        row.map((color, index) => {
          const x =
            CENTER_X + (index - (row.length - 1) / 2) * JAR_PITCH * scale;
          const y = BASELINE_Y - rowIndex * JAR_HEIGHT * scale;
          return (
            <Fragment key={index}>
              <Jar x={x} y={y} scale={scale} contentColor={color} />
              {color !== undefined && rowIndex === rows.length - 1 && (
                <ScentLines
                  x={x}
                  y={y - JAR_HEIGHT * scale - 6}
                  height={scentHeight * getItemAt(SCENT_HEIGHT_RATIOS, index)}
                  color={color}
                  isMirrored={index % 2 === 1}
                />
              )}
            </Fragment>
          );
        }),
      )}
    </IllustrationFrame>
  );
}
