import { formatDate } from "@lambkin/domain";
import { fonts, textSteps } from "@lambkin/theme";
import { useIsWide, usePalette } from "@lambkin/ui";
import { useState, type ReactElement } from "react";
import { View, type GestureResponderEvent } from "react-native";
import Svg, { Circle, G, Line, Path, Text as Label, type PathProps } from "react-native-svg";
import type { TrendLine, TrendPoint } from "./lines";
import { plotOf, type Frame, type Plot } from "./plot";

function useStrokes(): Record<"now" | "before", PathProps> {
  const { clay, edge } = usePalette();
  const shared = { fill: "none", strokeLinecap: "round", strokeLinejoin: "round" } as const;
  return {
    now: { ...shared, stroke: clay, strokeWidth: 3 },
    before: { ...shared, stroke: edge, strokeWidth: 2, strokeDasharray: "2 5" },
  };
}

export function LineKey({ of }: { of: "now" | "before" }): ReactElement {
  return (
    <View aria-hidden>
      <Svg width={20} height={4}>
        <Path d="M2 2h16" {...useStrokes()[of]} />
      </Svg>
    </View>
  );
}

const dateLabelWidth = 64;
const dotsUpToWeeks = 27;

function Axes({ points, plot, frame }: { points: TrendPoint[]; plot: Plot; frame: Frame }): ReactElement {
  const { soft, line } = usePalette();
  const lettering = { fill: soft, fontFamily: fonts.plain, fontSize: textSteps.caps.size };
  const style = points.length > 53 ? "withYear" : "short";
  const labelsThatFit = (frame.right - frame.left) / (dateLabelWidth * (style === "short" ? 1 : 1.5));
  const every = Math.ceil(points.length / labelsThatFit);
  return (
    <G>
      <Label {...lettering} x={0} y={10}>
        Kids
      </Label>
      {plot.ticks.map((kids) => (
        <G key={kids}>
          <Line x1={frame.left - 6} x2={frame.right + 6} y1={plot.y(kids)} y2={plot.y(kids)} stroke={line} />
          <Label {...lettering} x={0} y={plot.y(kids) + 4}>
            {kids}
          </Label>
        </G>
      ))}
      {points.map(
        ({ week }, position) =>
          position % every === 0 && (
            <Label key={week} {...lettering} x={plot.x(position)} y={frame.bottom + 20} textAnchor="middle">
              {formatDate(week, style)}
            </Label>
          ),
      )}
    </G>
  );
}

export interface TrendChartProps {
  line: TrendLine;
  pointed: TrendPoint;
  onPoint: (point: TrendPoint) => void;
}

export function TrendChart({ line: { name, points }, pointed, onPoint }: TrendChartProps): ReactElement {
  const palette = usePalette();
  const strokes = useStrokes();
  const [width, setWidth] = useState(0);
  const height = useIsWide() ? 240 : 190;
  const frame = { left: 38, top: 26, right: width - 20, bottom: height - 24 };
  const [now, before] = [points.map((point) => point.kids), points.map((point) => point.before)];
  const plot = plotOf([now, before], frame);
  const pointedX = plot.x(points.indexOf(pointed));

  const pointAt = (x: number): void => onPoint(points[plot.weekAt(x)] ?? pointed);
  const touch = ({ nativeEvent }: GestureResponderEvent): void => pointAt(nativeEvent.locationX);

  return (
    <View
      accessible
      role="img"
      aria-label={`${name}, week by week. The table has the same figures.`}
      style={{ height }}
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
      onStartShouldSetResponder={() => true}
      onResponderGrant={touch}
      onResponderMove={touch}
      onPointerMove={({ nativeEvent }) => pointAt(nativeEvent.offsetX)}
    >
      {width > 0 && (
        <View className="pointer-events-none absolute">
          <Svg width={width} height={height}>
            <Path d={plot.areaOf(now)} fill={palette["clay-wash"]} opacity={0.7} />
            <Axes {...{ points, plot, frame }} />
            <Line x1={pointedX} x2={pointedX} y1={frame.top} y2={frame.bottom} stroke={palette.edge} />
            <Path d={plot.lineOf(before)} {...strokes.before} />
            <Path d={plot.lineOf(now)} {...strokes.now} />
            {points.map(
              (point, position) =>
                point.kids !== undefined && (
                  <Circle
                    key={point.week}
                    cx={plot.x(position)}
                    cy={plot.y(point.kids)}
                    r={point === pointed ? 5 : points.length > dotsUpToWeeks ? 1 : 3}
                    fill={point.ended ? palette.clay : palette.card}
                    stroke={palette.clay}
                    strokeWidth={2}
                  />
                ),
            )}
          </Svg>
        </View>
      )}
    </View>
  );
}
