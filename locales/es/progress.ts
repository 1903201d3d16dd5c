import type { en } from "../en";

export const progress: typeof en.progress = {};
