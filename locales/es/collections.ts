import type { en } from "../en";

export const collections: typeof en.collections = {};
