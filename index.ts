import "./global.css";

import { invariant } from "es-toolkit";
import { registerRootComponent } from "expo";
import { createElement } from "react";

import { App } from "./navigation/app";
import { createDeviceServices } from "./services/device-services";

const apiUrl = process.env.EXPO_PUBLIC_API_URL;
invariant(apiUrl, "EXPO_PUBLIC_API_URL is not set");

const services = createDeviceServices(apiUrl);
registerRootComponent(() => createElement(App, { services }));
