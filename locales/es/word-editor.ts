import type { en } from "../en";

export const wordEditor: typeof en.wordEditor = {};
