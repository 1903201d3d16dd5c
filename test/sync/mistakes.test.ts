import { once } from "node:events";

import WebSocket from "ws";

import { getBody } from "@/lib/api/api-client";
import type { Call, CallCommand, CallEvent } from "@/lib/api/schema.gen";
import { countPendingChanges } from "@/lib/database/pending-changes";
import { listCallMistakes } from "@/lib/mistakes/mistakes";
import { recordWordAction } from "@/lib/review/record-review";

import { createTestAccount, createTestDevice, syncInOrder, type TestAccount } from "./test-device";

/** Holds a typed call until `text` has been corrected. */
async function createCorrectedCall({ api, baseUrl, token }: TestAccount, text: string): Promise<Call> {
  const { id } = await getBody(
    api.POST("/calls", { body: { scenario: "cafe", lengthMinutes: 3, inputMode: "text", suggestedWordIds: [] } }),
  );
  const socket = new WebSocket(`${baseUrl}/calls/${id}/stream`);
  const sendCommand = (command: CallCommand) => socket.send(JSON.stringify(command));
  await once(socket, "open");
  sendCommand({ type: "authenticate", token });
  sendCommand({ type: "text_turn", text });
  await new Promise<void>((resolve) => {
    socket.on("message", (data) => (JSON.parse(String(data)) as CallEvent).type === "correction" && resolve());
  });
  return getBody(api.POST("/calls/{id}/end", { params: { path: { id } } }));
}

test("the removal of a trial call's mistake reaches a second device", async () => {
  const account = await createTestAccount("none");
  const [deviceA, deviceB] = [await createTestDevice(account), await createTestDevice(account)];
  const call = await createCorrectedCall(account, "Quiero un otro café");
  const id = String(call.corrections[0]?.mistakeId);
  await syncInOrder(deviceA, deviceB);

  await recordWordAction(deviceA.database, id, "pause");
  await syncInOrder(deviceA, deviceB);

  expect(await listCallMistakes(deviceB.database, call)).toEqual([{ id, isRemoved: true }]);
  expect(await deviceA.database.read(countPendingChanges)).toBe(0);
});
