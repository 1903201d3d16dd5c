import type { en } from "../en";

export const listen: typeof en.listen = {};
