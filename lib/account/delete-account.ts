import type { AppServices } from "@/services/app-services";

import type { Account } from "./account";
import { deleteOnboardingProgress } from "./onboarding-progress";
import type { SessionStore } from "./session-store";

/** Deletes the account on the server, then all that this phone stores for it. A failed request deletes nothing. */
export async function deleteAccount(account: Account, services: AppServices, sessionStore: SessionStore) {
  await account.api.DELETE("/me");

  // The session ends first, so that no sync or download writes data after its deletion.
  sessionStore.setState({ session: null, endReason: "deleted" });
  await Promise.all([
    account.database.close().then(() => services.database.deleteDatabase(account.userId)),
    account.downloads.deleteStoredState(),
    account.profile.deleteStoredState(),
    account.entitlement.deleteStoredState(),
    deleteOnboardingProgress(services.settingsStorage, account.userId),
  ]);
}
