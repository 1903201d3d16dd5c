import { use } from "react";

import { App } from "@/navigation/app";

import { loadDevServices } from "./dev-services";
import { DeveloperMenu } from "./menu/developer-menu";
import { ScriptedSpeechLabel } from "./scripted-speech-label";

const servicesPromise = loadDevServices();

export function DevApp() {
  const services = use(servicesPromise);
  const overlay = (
    <>
      <ScriptedSpeechLabel />
      <DeveloperMenu services={services} />
    </>
  );
  return <App services={services} overlay={overlay} />;
}
