import "./global.css";
import "./src/runtime";
import { httpTransport } from "@lambkin/api";
import * as drivers from "@lambkin/device/drivers";
import { registerRootComponent } from "expo";
import { Platform } from "react-native";
import { createApp } from "./src/create-app";

// The web app is served by its server. A phone build is told the address.
const serverUrl = Platform.OS === "web" ? location.origin : String(process.env.EXPO_PUBLIC_SERVER_URL);

registerRootComponent(createApp({ ...drivers, transport: httpTransport(serverUrl) }));
