import { useStanding } from "@lambkin/api";
import { Button, Section, Text } from "@lambkin/ui";
import { capitalize } from "es-toolkit";
import type { ReactElement } from "react";
import { View } from "react-native";
import logins from "../../../logins.json";
import { tokenFor } from "../dev-server";
import { inBrowser, openAnotherDevice } from "../this-device";

export function LoginChips(): ReactElement {
  const { client } = useStanding();
  return (
    <View className="flex-row gap-2">
      {Object.entries(logins).map(([role, email]) => (
        <Button
          key={role}
          variant="outline"
          size="small"
          label={capitalize(role)}
          aria-label={`Demo ${role}`}
          className="grow"
          onPress={async () => client.enterAccount(await tokenFor(email))}
        />
      ))}
    </View>
  );
}

export function LoginsPanel(): ReactElement {
  return (
    <>
      <Section title="Sign in to the demo as">
        <LoginChips />
      </Section>
      {inBrowser && (
        <Section title="Second device">
          <Text variant="small">
            A new tab with storage of its own, so that one can be the kiosk and one the room.
          </Text>
          <Button
            variant="quiet"
            icon="tablet-landscape-outline"
            label="Open a second device"
            onPress={openAnotherDevice}
          />
        </Section>
      )}
    </>
  );
}
