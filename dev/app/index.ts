import "./global.css";
import { registerRootComponent } from "expo";
import { DevApp } from "./src/dev-app";

registerRootComponent(DevApp);
