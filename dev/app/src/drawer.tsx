import { useStanding } from "@lambkin/api";
import { Button, Chip, Icon, IconButton, Sheet, Text, Touchable, useWindowInsets } from "@lambkin/ui";
import { useState, type ComponentType, type ReactElement } from "react";
import { View } from "react-native";
import { LoginChips, LoginsPanel } from "./panels/logins-panel";
import { MailPanel } from "./panels/mail-panel";
import { PushPanel } from "./panels/push-panel";
import { TagsPanel } from "./panels/tags-panel";
import { TextsPanel } from "./panels/texts-panel";

const panels: Record<string, ComponentType> = {
  Logins: LoginsPanel,
  Mailbox: MailPanel,
  Pushes: PushPanel,
  Tags: TagsPanel,
  Texts: TextsPanel,
};

/** The dev tools, behind a tab at the screen's edge. At sign-in the demo logins are already out. */
export function Drawer(): ReactElement {
  const [peeking, setPeeking] = useState(useStanding().session === null);
  const [open, setOpen] = useState<string>();
  const insets = useWindowInsets();
  const OpenPanel = open && panels[open];

  return (
    <>
      {peeking ? (
        <View
          testID="dev-tools"
          className="absolute bottom-3 right-3 w-[336px] gap-1 rounded-card border border-line bg-card px-4 pb-4 pt-1 shadow-lg"
          style={{ marginBottom: insets.bottom, marginRight: insets.right }}
        >
          <View className="-mr-3 flex-row items-center">
            <Text variant="caps" className="flex-1">
              Try the demo as
            </Text>
            <Button variant="text" size="small" label="Mailbox" onPress={() => setOpen("Mailbox")} />
            <IconButton
              icon="close"
              label="Hide dev tools"
              fill="transparent"
              onPress={() => setPeeking(false)}
            />
          </View>
          <LoginChips />
        </View>
      ) : (
        <Touchable
          testID="dev-tools"
          aria-label="Dev tools"
          hitSlop={12}
          onPress={() => setOpen("Logins")}
          className="absolute right-0 top-1/2 h-14 w-[18px] items-center justify-center rounded-l-field bg-ink"
        >
          <Icon name="construct" color="page" size={12} />
        </Touchable>
      )}
      {OpenPanel && (
        <Sheet
          title="Dev tools"
          onClose={() => setOpen(undefined)}
          pinned={
            <View className="flex-row flex-wrap gap-2">
              {Object.keys(panels).map((name) => (
                <Chip
                  key={name}
                  role="radio"
                  label={name}
                  selected={name === open}
                  onPress={() => setOpen(name)}
                />
              ))}
            </View>
          }
        >
          <OpenPanel />
        </Sheet>
      )}
    </>
  );
}
