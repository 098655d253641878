import { usePrinterPairing } from "@lambkin/api";
import { labelSizes, type LabelSize } from "@lambkin/device";
import { Avatar, Button, Card, ChoiceField, Row } from "@lambkin/ui";
import type { ReactElement } from "react";
import { View } from "react-native";
import { announcePrint, usePrintTags } from "../../../components/use-print-tags";
import { testCheckIn } from "./test-check-in";

const sizeOptions = Object.entries(labelSizes).map(([size, { name }]) => ({
  value: size as LabelSize,
  label: name,
}));

export function PrinterCard(): ReactElement {
  const { pairing, setPairing, pair } = usePrinterPairing();
  const printTags = usePrintTags();
  return (
    <Card className="gap-3">
      <View className="-my-2">
        <Row
          title={pairing?.name ?? "No printer"}
          detail={pairing ? "Paired with this device" : "Families see their claim code on the screen."}
          leading={<Avatar icon="print-outline" tone={pairing ? "meadow" : "honey"} />}
          trailing={
            pairing && <Button variant="text" size="small" label="Unpair" onPress={() => setPairing(null)} />
          }
        />
      </View>
      {pairing ? (
        <>
          <ChoiceField
            label="Labels"
            options={sizeOptions}
            value={pairing.size}
            onChange={(size) => setPairing({ ...pairing, size })}
          />
          <Button
            variant="quiet"
            label="Print a test tag"
            onPress={() => printTags(testCheckIn()).then(announcePrint)}
          />
        </>
      ) : (
        <Button variant="outline" label="Pair a printer" onPress={pair} />
      )}
    </Card>
  );
}
