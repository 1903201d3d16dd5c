import type { en } from "../en";

export const call: typeof en.call = {};
