import { openAccount } from "@/lib/account/account";
import { loadSessionStore } from "@/lib/account/session-store";
import type { Call } from "@/lib/api/schema.gen";
import { getCall, saveCall } from "@/lib/call-history/call-history";
import { reviewLogs } from "@/lib/database/schema";
import { GRADES } from "@/lib/review/schedule-review";
import { buildNewCall, buildTranscript, buildTutorTurn, buildWordUsed } from "@/test/builders/call-events";
import { buildCall } from "@/test/builders/history";
import { seedCollection } from "@/test/builders/words";
import { createTestServices } from "@/test/test-services";

import { startCallSession } from "./call-session";

/** Starts a session in which the learner has used "la leche". */
async function startSession(overrides: Partial<Call> = {}) {
  const services = createTestServices();
  const account = await openAccount(services, await loadSessionStore(services.secureStorage), services.server.user);
  const { words } = await seedCollection(account.database, { words: [{ term: "la leche", state: {} }] });
  const wordUsed = buildWordUsed(words[0].id);
  const call = buildNewCall({ id: "call-id", suggestedWordIds: [words[0].id], ...overrides });
  const serverCall = buildCall({ id: call.id, usedWords: [wordUsed], durationSec: 123 });
  services.server.setHandler("POST /calls/call-id/end", () => serverCall);

  const onStorageError = jest.fn();
  const session = startCallSession(account, services, { call, isManual: false, onStorageError });
  services.socket.acceptConnection();
  services.socket.emitEvents(...buildTutorTurn(), wordUsed, buildTranscript("con leche"));
  const listReviewLogs = () => account.database.read((executor) => executor.select().from(reviewLogs));
  return { ...services, account, session, serverCall, onStorageError, listReviewLogs };
}

async function waitForPendingWork() {
  await jest.advanceTimersByTimeAsync(1000);
}

test("records a Good review as soon as a word is used", async () => {
  const { listReviewLogs } = await startSession();

  expect(await listReviewLogs()).toMatchObject([{ grade: GRADES.good, mechanic: "call" }]);
});

test("stores the server's result without a second review", async () => {
  const { account, session, serverCall, listReviewLogs } = await startSession();

  session.endCall();
  await waitForPendingWork();

  expect(await getCall(account.database, "call-id")).toEqual(serverCall);
  expect(await listReviewLogs()).toHaveLength(1);
});

test("ends the call on the server before it closes the socket", async () => {
  const { server, session, socket } = await startSession();
  const isSocketOpen = jest.fn(socket.isOpen);
  server.setHandler("POST /calls/call-id/end", () => void isSocketOpen());

  session.endCall();
  await waitForPendingWork();

  expect(isSocketOpen).toHaveReturnedWith(true);
});

test("keeps the transcript and the review of a dropped call while the server is unreachable", async () => {
  const { account, network, session, listReviewLogs } = await startSession();
  await jest.advanceTimersByTimeAsync(12_000);

  network.isOnline.setState(false);
  await waitForPendingWork();

  expect(session.isFinished.getState()).toBe(true);
  expect(await getCall(account.database, "call-id")).toMatchObject({
    status: "failed",
    durationSec: 12,
    turns: [{ speaker: "tutor" }, { speaker: "user", text: "con leche" }],
  });
  expect(await listReviewLogs()).toHaveLength(1);
});

test("does not report a dropped call as ended by the learner", async () => {
  const { server, socket } = await startSession();

  socket.closeConnection();
  await waitForPendingWork();

  expect(server.listRequestBodies("POST /calls/call-id/end")).toEqual([]);
});

test("keeps the server's result that a sync stored first", async () => {
  const { account, serverCall, socket } = await startSession();
  await saveCall(account.database, serverCall);

  socket.closeConnection();
  await waitForPendingWork();

  expect(await getCall(account.database, "call-id")).toEqual(serverCall);
});

test("reports a failed save and still finishes", async () => {
  const { account, session, onStorageError } = await startSession();
  const error = new Error("disk is full");
  jest.spyOn(account.database, "write").mockRejectedValue(error);

  session.endCall();
  await waitForPendingWork();

  expect(onStorageError).toHaveBeenCalledWith(error);
  expect(session.isFinished.getState()).toBe(true);
});

test("refreshes the entitlement after a trial call", async () => {
  const { account, server, session } = await startSession({ isTrial: true });
  server.entitlement.isTrialCallAvailable = false;

  session.endCall();
  await waitForPendingWork();

  expect(account.entitlement.state.getState().entitlement.isTrialCallAvailable).toBe(false);
});
