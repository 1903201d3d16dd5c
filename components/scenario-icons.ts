import type { Scenario } from "@/lib/api/schema.gen";
import type { Hue } from "@/theme.config";

import { getCollectionIcon } from "./collection-icon";
import type { IconName } from "./ui/icon";

export const scenarioIcons: Record<Scenario, { icon: IconName; hue: Hue }> = {
  cafe: getCollectionIcon("cafe"),
  interview: getCollectionIcon("interview"),
  airport: getCollectionIcon("airport"),
  doctor: getCollectionIcon("doctor"),
  hotel: getCollectionIcon("hotel"),
  shop: getCollectionIcon("shop"),
  directions: getCollectionIcon("directions"),
  renting: getCollectionIcon("renting"),
  meeting: getCollectionIcon("meeting"),
  free_talk: { icon: "chatbubbles", hue: "success" },
  my_words: { icon: "book", hue: "success" },
  custom: { icon: "create", hue: "pink" },
};
