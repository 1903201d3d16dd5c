import "../global.css";

import { registerRootComponent } from "expo";

import { DevApp } from "./dev-app";

registerRootComponent(DevApp);
