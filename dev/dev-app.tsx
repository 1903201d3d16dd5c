import { use } from "react";

import { App } from "@/navigation/app";

import { loadDevServices } from "./dev-services";

const servicesPromise = loadDevServices();

export function DevApp() {
  const services = use(servicesPromise);
  return <App services={services} />;
}
