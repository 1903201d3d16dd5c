import type { en } from "../en";

export const study: typeof en.study = {};
