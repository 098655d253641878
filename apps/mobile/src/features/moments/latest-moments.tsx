import { useMomentsQuery, type MomentView } from "@lambkin/api";
import { fullName } from "@lambkin/domain";
import { Badge, Button, Loaded, Rows, Section, Text, Touchable } from "@lambkin/ui";
import { useState, type ReactElement } from "react";
import { View } from "react-native";
import { MomentSheet } from "../../components/moment-sheet";
import { momentLooks } from "../../components/moment-types";
import { PersonAvatar } from "../../components/person-avatar";
import { useNavigator } from "../../navigation/screens";
import { getMomentPreview } from "./moment-preview";

function LatestRow({ moment: { kid, type, body, sensitive } }: { moment: MomentView }): ReactElement {
  const navigator = useNavigator();
  const { label, tone } = momentLooks[type];
  return (
    <Touchable
      onPress={() => navigator.navigate("Person", { personId: kid.id })}
      className="flex-row items-center gap-3 rounded-field py-2.5"
    >
      <PersonAvatar person={kid} />
      <View className="flex-1 gap-0.5">
        <View className="flex-row flex-wrap items-center justify-between gap-x-2">
          <Text variant="strong">{fullName(kid)}</Text>
          <Badge label={label} tone={tone} icon={sensitive ? "lock-closed" : undefined} />
        </View>
        <Text variant="small" numberOfLines={2}>
          {getMomentPreview({ body, sensitive })}
        </Text>
      </View>
    </Touchable>
  );
}

export function LatestMoments(): ReactElement {
  const navigator = useNavigator();
  const query = useMomentsQuery({});
  const [adding, setAdding] = useState(false);
  const seeAll = (
    <Button
      variant="text"
      size="small"
      label="See all"
      aria-label="See all moments"
      onPress={() => navigator.navigate("Moments")}
    />
  );
  return (
    <Section prominent title="Latest moments" action={query.data?.total ? seeAll : undefined}>
      <Loaded as="section" query={query}>
        {({ items }) =>
          items.length === 0 ? (
            <Button
              variant="dashed"
              icon="add"
              label="Add the first moment"
              onPress={() => setAdding(true)}
            />
          ) : (
            <Rows>
              {items.slice(0, 3).map((moment) => (
                <LatestRow key={moment.id} moment={moment} />
              ))}
            </Rows>
          )
        }
      </Loaded>
      {adding && <MomentSheet onClose={() => setAdding(false)} />}
    </Section>
  );
}
