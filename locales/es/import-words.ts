import type { en } from "../en";

export const importWords: typeof en.importWords = {};
