import { differenceInSeconds } from "date-fns";
import { clamp } from "es-toolkit";
import { createStore } from "zustand/vanilla";

import type { Account } from "@/lib/account/account";
import { getBody } from "@/lib/api/api-client";
import type { Call } from "@/lib/api/schema.gen";
import { getCall, saveCall } from "@/lib/call-history/call-history";
import { recordCallReview } from "@/lib/review/record-review";
import type { ReadableStore } from "@/lib/store/readable-store";
import type { AppServices } from "@/services/app-services";

import { startCallController, type CallController } from "./call-controller";
import type { CallState } from "./call-state";
import { countLearnerWords } from "./rate-call";

export interface CallSession extends CallController {
  call: Call;
  /** By the phone's clock, unlike `Call.startedAt`. */
  startedAt: number;
  /** True once the call has ended and its summary can be read from the phone. */
  isFinished: ReadableStore<boolean>;
}

interface CallSessionOptions {
  call: Call;
  isManual: boolean;
  onStorageError(error: unknown): void;
}

/** Runs a call, and stores its reviews and its result in `account`. */
export function startCallSession(account: Account, services: AppServices, options: CallSessionOptions): CallSession {
  const { call, isManual, onStorageError } = options;
  const startedAt = Date.now();
  const isFinished = createStore(() => false);
  // Word audio from the previous screen would reach the microphone.
  account.wordPlayer.stop();

  const controller = startCallController(services, {
    call,
    isManual,
    token: account.getToken() ?? "",
    wordPlayer: account.wordPlayer,
    onWordUsed: (usedWord) => void recordCallReview(account.database, usedWord).catch(onStorageError),
    async onEnd(state) {
      await saveLocalResult(account, buildLocalResult(call, state, startedAt)).catch(onStorageError);
      isFinished.setState(true);
      // POST /calls/{id}/end would record a dropped call as ended by the learner.
      // After a failure, a later sync brings the server's version.
      if (state.outcome !== "dropped") await Promise.allSettled([saveServerResult(account, call.id)]);
      if (call.isTrial) void Promise.allSettled([account.entitlement.refresh()]);
    },
  });
  return { ...controller, call, startedAt, isFinished };
}

function buildLocalResult(call: Call, state: CallState, startedAt: number): Call {
  const { outcome, turns, corrections, usedWords, completedGoalIds, hintTurnIds } = state;
  return {
    ...call,
    status: outcome === "dropped" || outcome === "server_error" || outcome === "capacity_reached" ? "failed" : "ended",
    endReason: outcome === "dropped" || outcome === null ? undefined : outcome,
    endedAt: new Date().toISOString(),
    // A suspended app can learn of the end hours later.
    durationSec: clamp(differenceInSeconds(Date.now(), startedAt), 0, call.lengthMinutes * 60),
    turns,
    corrections,
    usedWords,
    usedWordIds: usedWords.map((usedWord) => usedWord.wordId),
    completedGoalIds,
    hintCount: hintTurnIds.length,
    spokenWordCount: countLearnerWords(turns),
  };
}

async function saveLocalResult({ database }: Account, call: Call) {
  // A sync during the tutor's last line can have stored the server's version already.
  if (!(await getCall(database, call.id))) await saveCall(database, call);
}

async function saveServerResult({ api, database }: Account, id: string) {
  await saveCall(database, await getBody(api.POST("/calls/{id}/end", { params: { path: { id } } })));
}
