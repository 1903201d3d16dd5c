import spanishText from "@/server/internal/legal/data/es.json";

import type { en } from "../en";

export const legal: typeof en.legal = spanishText;
