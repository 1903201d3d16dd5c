import type { en } from "../en";

export const legal: typeof en.legal = {};
