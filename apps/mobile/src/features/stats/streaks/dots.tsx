import { gatheringMarks, type Marks } from "@lambkin/domain";
import { usePalette } from "@lambkin/ui";
import type { ReactElement } from "react";
import { View } from "react-native";
import Svg, { Path } from "react-native-svg";

/** `streak` is an attended gathering that is part of the current streak. */
export type Dot = "streak" | "came" | "missed" | "notOver";

export function dotsOf(marks: Marks): Dot[] {
  const lastMiss = marks.lastIndexOf(gatheringMarks.missed);
  return [...marks].map((mark, position) => {
    if (mark === gatheringMarks.attended) return position > lastMiss ? "streak" : "came";
    return mark === gatheringMarks.missed ? "missed" : "notOver";
  });
}

const dotPitch = 15;
const radius = 5;

export interface DotsProps {
  dots: readonly Dot[];
  /** How many go on a line. All of them, unless given. */
  across?: number;
}

/** It shrinks to fit. One path for each kind of dot keeps a long list light. */
export function Dots({ dots, across = dots.length }: DotsProps): ReactElement {
  const { clay, meadow, edge } = usePalette();
  const columns = Math.max(across, 1);
  const [width, height] = [columns * dotPitch, Math.max(Math.ceil(dots.length / columns), 1) * dotPitch];

  function outlineOf(kind: Dot): string {
    const circles = dots.flatMap((dot, position) => {
      const [x, y] = [
        ((position % columns) + 0.5) * dotPitch,
        (Math.floor(position / columns) + 0.5) * dotPitch,
      ];
      const half = `a${radius} ${radius} 0 1 0`;
      return dot === kind ? `M${x - radius} ${y}${half} ${2 * radius} 0${half} ${-2 * radius} 0z` : [];
    });
    return `M0 0${circles.join("")}`;
  }

  return (
    <View aria-hidden className="max-w-full" style={{ width, height }}>
      <Svg width="100%" height="100%" viewBox={`0 0 ${width} ${height}`} preserveAspectRatio="xMinYMid meet">
        <Path d={outlineOf("streak")} fill={clay} stroke={clay} />
        <Path d={outlineOf("came")} fill={meadow} stroke={meadow} />
        <Path d={outlineOf("missed")} fill="none" stroke={edge} />
        <Path d={outlineOf("notOver")} fill="none" stroke={edge} strokeDasharray="2 2" />
      </Svg>
    </View>
  );
}
