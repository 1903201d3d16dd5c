import type { PictureName } from "@/components/ui/picture";
import type { Scenario } from "@/lib/api/schema.gen";

/** The unit of a prop's position and size is the stage's width divided by this. */
export const SETTING_WIDTH = 390;

interface SceneProp {
  picture: PictureName;
  /** From Luna's center to the prop's. */
  x: number;
  size: number;
  /** The height above the counter of a prop in the background. */
  elevation?: number;
}

/** What surrounds Luna in each scenario, from back to front. */
export const sceneSettings: Record<Scenario, SceneProp[]> = {
  cafe: [
    { picture: "potted-plant", x: -146, size: 62 },
    { picture: "croissant", x: -96, size: 38 },
    { picture: "hot-beverage", x: 95, size: 44 },
    { picture: "shortcake", x: 148, size: 46 },
  ],
  airport: [
    { picture: "cloud", x: -128, size: 40, elevation: 66 },
    { picture: "cloud", x: 160, size: 28, elevation: 56 },
    { picture: "airplane", x: 112, size: 38, elevation: 66 },
    { picture: "luggage", x: -140, size: 58 },
    { picture: "backpack", x: -94, size: 38 },
    { picture: "admission-tickets", x: 96, size: 36 },
    { picture: "desktop-computer", x: 146, size: 50 },
  ],
  interview: [
    { picture: "framed-picture", x: -104, size: 32, elevation: 72 },
    { picture: "chart-increasing", x: 122, size: 34, elevation: 72 },
    { picture: "potted-plant", x: -150, size: 58 },
    { picture: "briefcase", x: -98, size: 42 },
    { picture: "laptop", x: 102, size: 50 },
    { picture: "clipboard", x: 154, size: 40 },
  ],
  doctor: [
    { picture: "window", x: -122, size: 38, elevation: 70 },
    { picture: "lab-coat", x: 118, size: 40, elevation: 68 },
    { picture: "microscope", x: -148, size: 54 },
    { picture: "stethoscope", x: -96, size: 42 },
    { picture: "thermometer", x: 92, size: 36 },
    { picture: "clipboard", x: 134, size: 48 },
    { picture: "pill", x: 168, size: 24 },
  ],
  hotel: [
    { picture: "old-key", x: -122, size: 30, elevation: 76 },
    { picture: "framed-picture", x: 108, size: 36, elevation: 70 },
    { picture: "luggage", x: -146, size: 58 },
    { picture: "bellhop-bell", x: -94, size: 42 },
    { picture: "telephone", x: 96, size: 40 },
    { picture: "potted-plant", x: 148, size: 60 },
  ],
  shop: [
    { picture: "dress", x: -144, size: 40, elevation: 66 },
    { picture: "t-shirt", x: -102, size: 36, elevation: 70 },
    { picture: "coat", x: 104, size: 40, elevation: 66 },
    { picture: "jeans", x: 146, size: 38, elevation: 68 },
    { picture: "shopping-bags", x: -144, size: 54 },
    { picture: "running-shoe", x: -92, size: 38 },
    { picture: "handbag", x: 96, size: 40 },
    { picture: "wrapped-gift", x: 146, size: 46 },
  ],
  directions: [
    { picture: "cloud", x: -96, size: 30, elevation: 82 },
    { picture: "sun-behind-small-cloud", x: 126, size: 38, elevation: 74 },
    { picture: "classical-building", x: -144, size: 62 },
    { picture: "vertical-traffic-light", x: -92, size: 40 },
    { picture: "bus-stop", x: 92, size: 46 },
    { picture: "oncoming-bus", x: 144, size: 54 },
  ],
  renting: [
    { picture: "window", x: -112, size: 40, elevation: 70 },
    { picture: "framed-picture", x: 104, size: 30, elevation: 72 },
    { picture: "couch-and-lamp", x: -136, size: 66 },
    { picture: "key", x: -86, size: 26 },
    { picture: "package", x: 92, size: 34 },
    { picture: "door", x: 146, size: 72 },
  ],
  meeting: [
    { picture: "balloon", x: -150, size: 40, elevation: 68 },
    { picture: "confetti-ball", x: -102, size: 34, elevation: 78 },
    { picture: "mirror-ball", x: 120, size: 32, elevation: 74 },
    { picture: "birthday-cake", x: -142, size: 52 },
    { picture: "tropical-drink", x: -92, size: 38 },
    { picture: "clinking-glasses", x: 96, size: 42 },
    { picture: "guitar", x: 148, size: 58 },
  ],
  free_talk: [
    { picture: "crescent-moon", x: -104, size: 28, elevation: 84 },
    { picture: "sparkles", x: 118, size: 30, elevation: 76 },
    { picture: "couch-and-lamp", x: -130, size: 68 },
    { picture: "teapot", x: 96, size: 40 },
    { picture: "potted-plant", x: 148, size: 58 },
  ],
  my_words: [
    { picture: "light-bulb", x: -110, size: 32, elevation: 76 },
    { picture: "sparkles", x: 110, size: 28, elevation: 80 },
    { picture: "books", x: -146, size: 54 },
    { picture: "pencil", x: -94, size: 32 },
    { picture: "open-book", x: 98, size: 44 },
    { picture: "globe-showing-americas", x: 150, size: 48 },
  ],
  custom: [
    { picture: "sparkles", x: -112, size: 30, elevation: 76 },
    { picture: "performing-arts", x: 120, size: 38, elevation: 70 },
    { picture: "movie-camera", x: -144, size: 54 },
    { picture: "clapper-board", x: -92, size: 38 },
    { picture: "memo", x: 96, size: 38 },
    { picture: "studio-microphone", x: 146, size: 52 },
  ],
};
