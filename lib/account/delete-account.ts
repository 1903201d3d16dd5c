import { ApiError } from "@/lib/api/api-error";
import type { AppServices } from "@/services/app-services";

import type { Account } from "./account";
import { deleteOnboardingProgress } from "./onboarding-progress";

/** Deletes the account on the server, and once the server has confirmed that, on this phone. */
export async function deleteAccount(account: Account) {
  try {
    await account.api.DELETE("/me");
  } catch (error) {
    const isAlreadyDeleted = error instanceof ApiError && error.details.isAccountDeleted;
    if (!isAlreadyDeleted) {
      // If only the response was lost, the 401 of this sync completes the deletion.
      account.sync.requestSync();
      throw error;
    }
  }
  await account.completeDeletion();
}

/** Deletes all that this phone stores for `account`. */
export async function deleteStoredData(account: Account, services: AppServices) {
  account.sync.stop();
  await Promise.all([
    account.database.close().then(() => services.database.deleteDatabase(account.userId)),
    account.downloads.deleteStoredState(),
    account.profile.deleteStoredState(),
    deleteOnboardingProgress(services.settingsStorage, account.userId),
  ]);
  // Deleted last, because a deleted account does not open without it.
  await account.entitlement.deleteStoredState();
}
