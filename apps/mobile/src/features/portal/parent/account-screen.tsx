import { useMinistry, useNoticeSettingsQuery } from "@lambkin/api";
import { Avatar, Loaded, Page, Row, Rows, Section } from "@lambkin/ui";
import type { ReactElement } from "react";
import { Linking, Platform } from "react-native";
import { AccountSection } from "../../../components/account";
import { NoticeMailSwitch } from "../../../components/notice-mail-switch";
import { SwitchSideRow } from "../../../components/switch-side-row";

function PushRow({ on }: { on: boolean }): ReactElement {
  const onPhone = Platform.OS !== "web";
  const remedy = onPhone ? "Turn them on in your phone's settings" : "They come through the phone app";
  return (
    <Row
      title={on ? "Notifications are on" : "Notifications are off"}
      detail={on ? "On this device" : remedy}
      leading={
        <Avatar
          icon={on ? "notifications-outline" : "notifications-off-outline"}
          tone={on ? "meadow" : "plain"}
        />
      }
      onPress={onPhone ? () => Linking.openSettings() : undefined}
    />
  );
}

export function AccountScreen(): ReactElement {
  return (
    <Page narrow title="Account" above={useMinistry().name}>
      <SwitchSideRow />
      <Section title="When something is new">
        <Loaded query={useNoticeSettingsQuery()} as="section">
          {({ mail, push }) => (
            <Rows>
              {push !== "unavailable" && <PushRow on={push === "on"} />}
              <NoticeMailSwitch audience="parent" on={mail.parent} />
            </Rows>
          )}
        </Loaded>
      </Section>
      <AccountSection />
    </Page>
  );
}
