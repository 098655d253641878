import { counted, formatDate } from "@lambkin/domain";
import { Button, Card, Text } from "@lambkin/ui";
import { useState, type ReactElement } from "react";
import { View } from "react-native";
import { ChangeBadge } from "./change-badge";
import { formatAverage, type TrendLine, type TrendPoint } from "./lines";
import { LineKey, TrendChart } from "./trend-chart";

/** The chart's key, which also gives the figures of the week that is pointed at. */
function Readout({ point: { week, ended, kids, before } }: { point: TrendPoint }): ReactElement {
  const gap = ended ? "no event" : "not yet";
  const figure = kids === undefined ? gap : `${counted(kids, "kid")}${ended ? "" : " so far"}`;
  return (
    <View aria-live="polite" className="gap-x-5 wide:flex-row">
      <View className="flex-row items-center gap-2">
        <LineKey of="now" />
        <Text
          variant="smallStrong"
          className="shrink"
        >{`Week of ${formatDate(week, "withYear")}: ${figure}`}</Text>
      </View>
      <View className="flex-row items-center gap-2">
        <LineKey of="before" />
        <Text
          variant="small"
          className="shrink"
        >{`Period before: ${before === undefined ? "no event" : counted(before, "kid")}`}</Text>
      </View>
    </View>
  );
}

export interface TrendCardProps {
  line: TrendLine;
  charted: boolean;
  /** Given while one type or room is on show. */
  onShowAll?: () => void;
}

export function TrendCard({ line, charted, onShowAll }: TrendCardProps): ReactElement {
  const { name, points, average, averageBefore, change } = line;
  const [pointedWeek, setPointedWeek] = useState<string>();
  const pointed =
    points.find(({ week }) => week === pointedWeek) ?? points.findLast(({ kids }) => kids !== undefined);
  return (
    <Card role="group" aria-label="Weekly attendance" className="gap-3">
      <View className="flex-row items-start gap-2">
        <View className="flex-1">
          <Text variant="caps">{name}</Text>
          <View className="flex-row flex-wrap items-center gap-x-2">
            <Text variant="bigFigure">{formatAverage(average)}</Text>
            <Text color="soft">a week</Text>
            <ChangeBadge percent={change} />
          </View>
          <Text variant="small">
            {averageBefore === undefined
              ? "No events in the period before"
              : `${formatAverage(averageBefore)} a week in the period before`}
          </Text>
        </View>
        {onShowAll && <Button variant="quiet" size="small" label="All kids" onPress={onShowAll} />}
      </View>
      {charted && pointed && (
        <>
          <TrendChart line={line} pointed={pointed} onPoint={({ week }) => setPointedWeek(week)} />
          <Readout point={pointed} />
        </>
      )}
    </Card>
  );
}
