import type { en } from "../en";

export const home: typeof en.home = {};
