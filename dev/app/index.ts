import "./global.css";
import "@lambkin/mobile/runtime";
import { registerRootComponent } from "expo";
import { DevApp } from "./src/dev-app";

registerRootComponent(DevApp);
