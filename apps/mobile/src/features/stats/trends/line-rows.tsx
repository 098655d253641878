import { Row, Rows, Section, usePalette } from "@lambkin/ui";
import type { ReactElement } from "react";
import { View } from "react-native";
import Svg, { Path } from "react-native-svg";
import { ChangeBadge } from "./change-badge";
import { formatAverage, type TrendLine } from "./lines";
import { plotOf } from "./plot";

const spark = { width: 56, height: 32 };

function Sparkline({ line }: { line: TrendLine }): ReactElement {
  const values = line.points.map(({ kids }) => kids);
  const plot = plotOf([values], { left: 2, top: 2, right: spark.width - 2, bottom: spark.height });
  const palette = usePalette();
  return (
    <View aria-hidden>
      <Svg {...spark}>
        <Path d={plot.areaOf(values)} fill={palette["clay-wash"]} />
        <Path
          d={plot.lineOf(values)}
          fill="none"
          stroke={palette.clay}
          strokeWidth={2}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
      </Svg>
    </View>
  );
}

export interface LineRowsProps {
  title: string;
  lines: readonly TrendLine[];
  chosenId: string | undefined;
  onChoose: (lineId: string) => void;
}

/** Each line in small. Tapping one puts it on the chart. */
export function LineRows({ title, lines, chosenId, onChoose }: LineRowsProps): ReactElement {
  return (
    <Section title={title}>
      <Rows>
        {lines.map((line) => (
          <Row
            key={line.id}
            title={line.name}
            titleColor={line.id === chosenId ? "clay" : "ink"}
            detail={line.average === undefined ? "No full week yet" : `${formatAverage(line.average)} a week`}
            leading={<Sparkline line={line} />}
            trailing={<ChangeBadge percent={line.change} />}
            onPress={() => onChoose(line.id)}
          />
        ))}
      </Rows>
    </Section>
  );
}
