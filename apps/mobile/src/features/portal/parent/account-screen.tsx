import { useMinistry, useNoticeSettingsQuery, useSetNoticeMailsMutation } from "@lambkin/api";
import { Avatar, Loaded, Page, Row, Rows, Section, SwitchField } from "@lambkin/ui";
import type { ReactElement } from "react";
import { Linking, Platform, View } from "react-native";
import { AccountSection } from "../../../components/account";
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
  const setMails = useSetNoticeMailsMutation();
  return (
    <Page narrow title="Account" above={useMinistry().name}>
      <SwitchSideRow />
      <Section title="When something is new">
        <Loaded query={useNoticeSettingsQuery()} as="section">
          {({ mail, push }) => (
            <Rows>
              {push !== "unavailable" && <PushRow on={push === "on"} />}
              <View className="flex-row items-center gap-2">
                <Avatar icon="mail-outline" tone={mail ? "meadow" : "plain"} />
                <SwitchField
                  label="Email me"
                  hint="Only when we can't notify your phone"
                  className="flex-1 py-2.5"
                  value={mail}
                  onChange={(on): unknown => setMails({ on })}
                />
              </View>
            </Rows>
          )}
        </Loaded>
      </Section>
      <AccountSection />
    </Page>
  );
}
