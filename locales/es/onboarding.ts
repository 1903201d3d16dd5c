import type { en } from "../en";

export const onboarding: typeof en.onboarding = {};
