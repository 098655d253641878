import { useDirectoryQuery, useMay } from "@lambkin/api";
import { counted, familyName } from "@lambkin/domain";
import { Card, Icon, Text } from "@lambkin/ui";
import type { ReactNode } from "react";
import { View } from "react-native";
import { useNavigator, useOpenTab } from "../../navigation/screens";
import { awaitsReview } from "./list/family-filter";

/** For Home: guests who registered at a kiosk, and whom no admin has looked over yet. */
export function ReviewPrompt(): ReactNode {
  const navigator = useNavigator();
  const openTab = useOpenTab();
  const guests = useDirectoryQuery().data?.families.filter(awaitsReview) ?? [];
  if (!useMay("updateFamily") || guests.length === 0) return null;

  const only = guests.length === 1 ? guests[0] : undefined;
  return (
    <Card
      tone="honey"
      className="flex-row items-center gap-3"
      onPress={() =>
        only ? navigator.navigate("Family", { familyId: only.id }) : openTab("Families", { show: "review" })
      }
    >
      <View className="flex-1 gap-0.5">
        <Text
          variant="strong"
          color="honey"
        >{`${counted(guests.length, "new family", "new families")} to review`}</Text>
        <Text variant="small" color="honey">
          {`${only ? `The ${familyName(only.people)} family` : "They"} signed up at the kiosk.`}
        </Text>
      </View>
      <Icon name="chevron-forward" color="honey" />
    </Card>
  );
}
