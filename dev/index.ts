import "../global.css";
import "./browser/preview.css";

import { registerRootComponent } from "expo";

import { DevApp } from "./dev-app";

registerRootComponent(DevApp);
