import type { Scenario } from "@/lib/api/schema.gen";
import { listCalls } from "@/lib/call-history/call-history";
import type { Database } from "@/lib/database/database";
import { loadPersistentStore } from "@/lib/store/persistent-store";
import type { StorageService } from "@/services/storage/storage-service";

export const CALL_LENGTHS_MINUTES = [5, 10, 15] as const;
export const TURN_MODES = ["hands_free", "manual", "text"] as const;

const RECENT_CALL_COUNT = 10;

export interface CallChoices {
  scenario: Scenario;
  lengthMinutes: (typeof CALL_LENGTHS_MINUTES)[number];
  turnMode: (typeof TURN_MODES)[number];
  /** A suggested word shows its translation until it is used. */
  isFromMemory: boolean;
}

export type CallPreferences = Awaited<ReturnType<typeof loadCallPreferences>>;

/** Loads the latest choices in Call setup. The custom scenario is personal, so it comes from the account's calls. */
export async function loadCallPreferences(storage: StorageService, database: Database) {
  const defaults: CallChoices = { scenario: "cafe", lengthMinutes: 5, turnMode: "hands_free", isFromMemory: false };
  const recentCalls = await listCalls(database, RECENT_CALL_COUNT);
  return {
    choices: await loadPersistentStore(storage, "callChoices", defaults),
    customScenario: recentCalls.find((call) => call.customScenario)?.customScenario ?? "",
  };
}
