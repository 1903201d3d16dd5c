import type { en } from "../en";

export const downloads: typeof en.downloads = {};
