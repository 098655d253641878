import { useMinistry, usePrinterPairing } from "@lambkin/api";
import { tagPicture } from "@lambkin/device";
import { tagsFor } from "@lambkin/domain";
import { Callout, Grid, Page, Section, Text } from "@lambkin/ui";
import { Image } from "expo-image";
import type { ReactElement } from "react";
import { Platform, View } from "react-native";
import { PrinterCard } from "./printer-card";
import { testCheckIn } from "./test-check-in";

const howItPrints = Platform.select({
  ios: "Pair an AirPrint label printer on the same wifi, and tags print with no dialog.",
  android: "Android shows its print dialog for each family. Choose your label printer and paper size there.",
  default:
    "Tags go to this computer's default printer. To skip the print dialog, start Chrome or Edge with --kiosk-printing.",
});

export function PrinterScreen(): ReactElement {
  const { pairing } = usePrinterPairing();
  const tags = tagsFor(testCheckIn(), useMinistry());
  return (
    <Page narrow title="Printer">
      <PrinterCard />
      <Callout text={howItPrints} />
      <Section title="What prints">
        <Grid cellWidth={280}>
          {tags.map((tag) => (
            <View key={tag.kind} className="overflow-hidden rounded-field border border-line">
              <Image {...tagPicture(tag, pairing?.size ?? "4x2")} />
            </View>
          ))}
        </Grid>
        <Text variant="small">
          The diamond marks special needs. The three letters match a kid to their claim tag, even when every
          screen is down.
        </Text>
      </Section>
    </Page>
  );
}
