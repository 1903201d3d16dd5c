import { getStringAsync } from "expo-clipboard";

import type { ClipboardService } from "./clipboard-service";

export const deviceClipboard: ClipboardService = { readText: () => getStringAsync() };
