import type { ReactElement } from "react";
import { G, Rect } from "react-native-svg";

import { useTheme } from "@/hooks/use-theme";

const PAGE_WIDTH = 104;
const PAGE_HEIGHT = 136;
const MARGIN = 13;
const LINE_WIDTHS = [78, 68, 46, 76, 64, 44, 78, 68, 46, 72];

interface PageDrawingProps {
  x: number;
  y: number;
  rotationDegrees?: number;
  scale?: number;
  highlightedLineIndexes?: number[];
}

/** The policy page that every illustration is built from, in the units of their view box. */
export function PageDrawing({
  x,
  y,
  rotationDegrees = 0,
  scale = 1,
  highlightedLineIndexes = [],
}: PageDrawingProps): ReactElement {
  const { colors } = useTheme();
  const rotation = `rotate(${rotationDegrees} ${PAGE_WIDTH / 2} ${PAGE_HEIGHT / 2})`;
  const outline = { width: PAGE_WIDTH, height: PAGE_HEIGHT, rx: 10 };
  return (
    <G transform={`translate(${x} ${y}) scale(${scale}) ${rotation}`}>
      <Rect {...outline} x={1} y={4} fill="#000000" opacity={0.05} />
      <Rect {...outline} fill={colors.illustrationPaper} stroke={colors.illustrationLine} />
      <Rect x={MARGIN} y={14} width={40} height={6} rx={3} fill={colors.accent} />
      {LINE_WIDTHS.map((width, index) => {
        const isHighlighted = highlightedLineIndexes.includes(index);
        const lineY = 30 + index * 10;
        return (
          <G key={lineY}>
            {isHighlighted && (
              <Rect
                x={MARGIN - 3}
                y={lineY - 3}
                width={width + 6}
                height={9}
                rx={3}
                fill={colors.quoteHighlight}
              />
            )}
            <Rect
              x={MARGIN}
              y={lineY}
              width={width}
              height={3}
              rx={1.5}
              fill={isHighlighted ? colors.highlightStrong : colors.illustrationLine}
            />
          </G>
        );
      })}
    </G>
  );
}
