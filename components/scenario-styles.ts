import type { TFunction } from "i18next";

import type { Mission, Scenario } from "@/lib/api/schema.gen";
import type { Hue } from "@/theme.config";

import { isPictureName, type PictureName } from "./ui/picture";

export const scenarioStyles: Record<Scenario, { picture: PictureName; hue: Hue }> = {
  cafe: { picture: "hot-beverage", hue: "warning" },
  airport: { picture: "airplane-departure", hue: "cyan" },
  interview: { picture: "briefcase", hue: "secondary" },
  doctor: { picture: "stethoscope", hue: "error" },
  hotel: { picture: "bellhop-bell", hue: "warning" },
  shop: { picture: "shopping-bags", hue: "pink" },
  directions: { picture: "world-map", hue: "cyan" },
  renting: { picture: "house-with-garden", hue: "success" },
  meeting: { picture: "waving-hand", hue: "secondary" },
  free_talk: { picture: "speech-balloon", hue: "primary" },
  my_words: { picture: "open-book", hue: "cyan" },
  custom: { picture: "pencil", hue: "pink" },
};

export function getMissionPicture({ picture, scenario }: Mission): PictureName {
  return isPictureName(picture) ? picture : scenarioStyles[scenario].picture;
}

export function formatScenarioDescription(t: TFunction, scenario: Scenario): string {
  const hasOwnDescription = scenario === "free_talk" || scenario === "my_words" || scenario === "custom";
  return t(`call.setup.descriptions.${hasOwnDescription ? scenario : "scene"}`);
}
