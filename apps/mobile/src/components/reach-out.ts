import { toast } from "@lambkin/ui";
import { Linking, Platform } from "react-native";

const mapSearch = Platform.select({
  ios: "maps:?q=",
  android: "geo:0,0?q=",
  default: "https://www.openstreetmap.org/search?query=",
});

function open(url: string, whenUnable: string): void {
  Linking.openURL(url).catch(() => toast(whenUnable, "alarm"));
}

export function call(phone: string): void {
  open(`tel:${phone}`, "This device can't make calls");
}

export function writeTo(email: string): void {
  open(`mailto:${email}`, "This device has no mail app");
}

export function showOnMap(address: string): void {
  open(mapSearch + encodeURIComponent(address), "This device has no map app");
}
