import { gradients, palettes } from "@/theme.config";

/** The name of both widgets in app.json. */
export const WIDGET_NAME = "DueWord";

/** A tap on a widget opens the app with this URL. */
export const WIDGET_URL = "dilo://widget";

export const widgetColors = {
  gradientStart: gradients.hero.colors[0],
  gradientEnd: gradients.hero.colors[1],
  text: palettes.light["on-fill"] as `#${string}`,
};
