import type { en } from "../en";

export const paywall: typeof en.paywall = {};
