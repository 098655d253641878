import { useKioskPin, useMay, useMinistry, usePrinterPairing, useSetup } from "@lambkin/api";
import { counted } from "@lambkin/domain";
import { Avatar, Page, Row, Rows, Section, type IconName, type Tone } from "@lambkin/ui";
import { CommonActions } from "@react-navigation/native";
import type { ReactElement } from "react";
import { View } from "react-native";
import { AccountSection } from "../../components/account";
import { SwitchSideRow } from "../../components/switch-side-row";
import { useNavigator, type ScreenName, type ScreenParams } from "../../navigation/screens";
import { ParentMessagesSection } from "./parent-messages-section";

type ParameterlessScreen = {
  [Name in ScreenName]: ScreenParams[Name] extends undefined ? Name : never;
}[ScreenName];
type Link = [screen: ParameterlessScreen, icon: IconName, title: string, detail: string];

function LinkSection({ title, tone, links }: { title: string; tone: Tone; links: Link[] }): ReactElement {
  const navigator = useNavigator();
  return (
    <Section title={title}>
      <Rows>
        {links.map(([screen, icon, name, detail]) => (
          <Row
            key={screen}
            title={name}
            detail={detail}
            leading={<Avatar icon={icon} tone={tone} />}
            onPress={() => navigator.dispatch(CommonActions.navigate(screen))}
          />
        ))}
      </Rows>
    </Section>
  );
}

const recordLinks: Link[] = [
  ["Import", "cloud-upload-outline", "Import", "Families from a spreadsheet"],
  ["Duplicates", "git-merge-outline", "Duplicates", "Merge people listed twice"],
  ["NewSchoolYear", "school-outline", "New school year", "Move every grade up"],
  ["ExportAll", "download-outline", "Export everything", "Spreadsheets and photos"],
];

export function SettingsScreen(): ReactElement {
  const ministry = useMinistry();
  const { rooms, eventTypes, tags, staff } = useSetup();
  const isAdmin = useMay("updateMinistry");

  const ministryLinks: Link[] = [
    ["Ministry", "home-outline", ministry.name, "Name, time zone and country"],
    ["Rooms", "enter-outline", "Rooms", counted(rooms.length, "room")],
    ["EventTypes", "calendar-outline", "Event types", counted(eventTypes.length, "type")],
    ["Tags", "pricetag-outline", "Tags", counted(tags.length, "tag")],
    ["Staff", "people-outline", "Staff", counted(staff.length, "person", "people")],
  ];
  const printerLink: Link = [
    "Printer",
    "print-outline",
    "Printer",
    usePrinterPairing().pairing?.name ?? "None on this device",
  ];
  const kioskLinks: Link[] = [
    [
      "KioskPin",
      "keypad-outline",
      "Kiosk PIN",
      useKioskPin().isSet ? "Set on this device" : "Not set on this device",
    ],
    ["Kiosks", "tablet-landscape-outline", "Kiosks", "When each last synced"],
  ];

  return (
    <Page narrow={!isAdmin} title="Settings" above={ministry.name}>
      <SwitchSideRow />
      <View className="gap-3 wide:flex-row wide:gap-5">
        {isAdmin && (
          <View className="gap-3 wide:flex-1">
            <LinkSection title="Ministry" tone="clay" links={ministryLinks} />
            <LinkSection title="Records" tone="care" links={recordLinks} />
          </View>
        )}
        <View className="gap-3 wide:flex-1">
          <LinkSection
            title="Check-in"
            tone="meadow"
            links={isAdmin ? [printerLink, ...kioskLinks] : [printerLink]}
          />
          <ParentMessagesSection />
          <AccountSection />
        </View>
      </View>
    </Page>
  );
}
