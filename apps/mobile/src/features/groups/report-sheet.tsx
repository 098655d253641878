import {
  allOf,
  streaksByKid,
  useDirectoryQuery,
  useMinistry,
  useRemembered,
  useSetup,
  useStreaksQuery,
  type Directory,
  type GroupView,
  type Read,
  type TickFinder,
} from "@lambkin/api";
import {
  counted,
  groupReport,
  periodNames,
  periods,
  reportColumns,
  reportSections,
  type Period,
} from "@lambkin/domain";
import { Button, ChoicesField, Loaded, optionsOf, SelectField, Sheet, Text } from "@lambkin/ui";
import { Fragment, useState, type ReactElement } from "react";
import { View } from "react-native";
import { useClock } from "../../components/use-clock";
import { useShareCsv } from "../../components/use-share-csv";

const periodOptions = periods.map((value) => ({ value, label: periodNames[value] }));
const usualColumns = ["Age", "Grade", "Parents", "Parents' phones", "Allergies", "Kids", "Phone", "Email"];

export interface ReportSheetProps {
  group: GroupView;
  ticks: Read<TickFinder>;
  onClose: () => void;
}

export function ReportSheet({ group, ticks, onClose }: ReportSheetProps): ReactElement {
  const shareCsv = useShareCsv();
  const { country } = useMinistry();
  const { today } = useClock();
  const { eventTypes, nameOf } = useSetup();
  const [remembered, remember] = useRemembered<string[]>(`report-columns-${group.id}`);
  const [eventTypeId, setEventTypeId] = useState(eventTypes[0]?.id ?? "");
  const [period, setPeriod] = useState<Period>("12-months");

  const keys = remembered ?? [...usualColumns, ...group.checklist.map(({ id }) => id)];
  const offered = reportColumns(group).filter(({ section }) => section !== "Attendance" || eventTypeId);
  const columns = offered.filter(({ key }) => keys.includes(key));
  const holds = (section: string): boolean => columns.some((column) => column.section === section);

  const streaks = useStreaksQuery({ eventTypeId, period }, { enabled: holds("Attendance") });
  // A column whose data hasn't loaded must hold the report up, or it would read as "No" or "never came".
  const ready = allOf<{ directory: Directory }>({
    directory: useDirectoryQuery(),
    ...(holds("Attendance") && { streaks }),
    ...(holds("Checklist") && { ticks }),
  });

  async function share({ familyById }: Directory): Promise<void> {
    const report = groupReport(group.members, columns, {
      ...{ today, country, familyById, tagName: nameOf },
      streakByKid: streaks.data && streaksByKid(streaks.data),
      isTicked: (itemId, personId) => ticks.data?.(itemId, personId) !== undefined,
    });
    await shareCsv?.({ title: `${group.name} ${today}`, ...report });
    onClose();
  }

  const footer = (
    <Loaded as="section" query={ready}>
      {({ directory }) => (
        <Button
          icon="share-outline"
          label={`Share ${counted(group.members.length, "row")} as CSV`}
          onPress={() => share(directory)}
        />
      )}
    </Loaded>
  );

  return (
    <Sheet title="Export report" onClose={onClose} footer={footer}>
      <Text color="soft">Each member gets a row, with their name and the columns that you choose.</Text>
      {reportSections.map((section) => {
        const options = offered.flatMap((it) =>
          it.section === section ? { value: it.key, label: it.title } : [],
        );
        return (
          <Fragment key={section}>
            {options.length > 0 && (
              <ChoicesField label={section} options={options} value={keys} onChange={remember} />
            )}
            {section === "Attendance" && holds(section) && (
              <View className="flex-row gap-3">
                <SelectField
                  label="Event type"
                  className="flex-1"
                  options={optionsOf(eventTypes)}
                  value={eventTypeId}
                  onChange={setEventTypeId}
                />
                <SelectField
                  label="Over"
                  className="flex-1"
                  options={periodOptions}
                  value={period}
                  onChange={setPeriod}
                />
              </View>
            )}
          </Fragment>
        );
      })}
    </Sheet>
  );
}
