import type { Hue } from "@/theme.config";

import type { IconName } from "./ui/icon";

interface CollectionIcon {
  icon: IconName;
  hue: Hue;
}

const ownCollectionIcon: CollectionIcon = { icon: "bookmark", hue: "pink" };

const iconsByTheme: Record<string, CollectionIcon> = {
  basics: { icon: "hand-left", hue: "primary" },
  family: { icon: "people", hue: "pink" },
  cafe: { icon: "cafe", hue: "warning" },
  airport: { icon: "airplane", hue: "cyan" },
  interview: { icon: "briefcase", hue: "secondary" },
  doctor: { icon: "medkit", hue: "error" },
  home: { icon: "home", hue: "success" },
  food: { icon: "nutrition", hue: "warning" },
  shopping: { icon: "bag-handle", hue: "pink" },
  city: { icon: "bus", hue: "cyan" },
  hotel: { icon: "bed", hue: "primary" },
  leisure: { icon: "bicycle", hue: "secondary" },
  nature: { icon: "leaf", hue: "success" },
  feelings: { icon: "heart", hue: "error" },
  technology: { icon: "phone-portrait", hue: "cyan" },
  money: { icon: "wallet", hue: "success" },
  society: { icon: "newspaper", hue: "primary" },
  idioms: { icon: "sparkles", hue: "warning" },
};

export function getCollectionIcon(theme: string): CollectionIcon {
  return iconsByTheme[theme] ?? ownCollectionIcon;
}
