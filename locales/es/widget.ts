import type { en } from "../en";

export const widget: typeof en.widget = {};
