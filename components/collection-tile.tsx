import { CALLS_THEME, type Collection } from "@/lib/words/collection";
import type { Hue } from "@/theme.config";

import { isPictureName, PictureTile, type PictureName } from "./ui/picture";

interface CollectionStyle {
  picture: PictureName;
  hue: Hue;
}

export function getCollectionStyle({ theme, picture, hue }: Collection): CollectionStyle {
  if (theme === CALLS_THEME) return { picture: "speech-balloon", hue: "pink" };
  return hue && isPictureName(picture) ? { picture, hue } : { picture: "books", hue: "primary" };
}

export function CollectionTile({ collection, size }: { collection: Collection; size?: number }) {
  const { picture, hue } = getCollectionStyle(collection);
  return <PictureTile name={picture} hue={hue} size={size} />;
}
