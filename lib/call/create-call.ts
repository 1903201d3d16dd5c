import { withTimeout } from "es-toolkit";

import type { Account } from "@/lib/account/account";
import { getBody } from "@/lib/api/api-client";
import type { Call, CallRequest } from "@/lib/api/schema.gen";
import { formatLocalDate } from "@/lib/review/local-date";
import type { MicrophoneService } from "@/services/microphone/microphone-service";

/** A long sync, as after an import, does not delay a call further. The server omits the words that it lacks. */
const SYNC_TIMEOUT_MS = 4000;

export class MicrophonePermissionError extends Error {
  constructor() {
    super("microphone permission is denied");
    this.name = "MicrophonePermissionError";
  }
}

/** Creates a call on the server. A voice call without microphone access is refused before any request. */
export async function createCall(account: Account, microphone: MicrophoneService, request: CallRequest): Promise<Call> {
  if (request.inputMode === "voice" && !(await microphone.requestPermission())) throw new MicrophonePermissionError();

  // The server takes the language and level from the profile, which must therefore be current.
  await Promise.all([
    account.profile.sync(),
    Promise.allSettled([withTimeout(() => account.sync.syncNow(), SYNC_TIMEOUT_MS)]),
  ]);
  return getBody(
    account.api.POST("/calls", { body: { ...request, localDate: formatLocalDate(account.database.getTime()) } }),
  );
}
