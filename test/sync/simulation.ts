import { millisecondsInDay, millisecondsInHour, millisecondsInMinute } from "date-fns/constants";
import { and, eq, isNull, ne } from "drizzle-orm";

import { hasErrorCode } from "@/lib/api/api-error";
import { cards, collections } from "@/lib/database/schema";
import { recordReview, undoReview, type RecordedReview } from "@/lib/review/record-review";
import { GRADES } from "@/lib/review/schedule-review";
import { deleteCollection, renameCollection, setEnrollment } from "@/lib/words/collection-mutations";
import { deleteWord, updateWord } from "@/lib/words/word-mutations";
import { seedCollection, SUBSCRIBER_SCOPE } from "@/test/builders/words";

import { createTestDevice, type TestAccount, type TestDevice } from "./test-device";

const CLOCK_ERRORS_MS = [
  0,
  -5 * millisecondsInMinute,
  millisecondsInHour,
  -400 * millisecondsInDay,
  400 * millisecondsInDay,
];
const WRITE_PATHS = ["/reviews/sync", "/words", "/reviews/sync", "/collections", "/enrollments"];
/** Few candidates make the two devices change the same rows. */
const CANDIDATE_COUNT = 3;

export interface SimulatedDevice extends TestDevice {
  clock: { errorMs: number };
  /** The reviews that this device recorded and did not undo. */
  reviews: RecordedReview[];
}

/** `choice` selects the row, grade or route. An action without a candidate row does nothing. */
type Action = (device: SimulatedDevice, choice: number) => Promise<unknown>;

export const actions = {
  addWords: ({ database }) =>
    seedCollection(database, { words: [{ term: database.generateId() }, { term: database.generateId() }] }),
  async editWord(device, choice) {
    const wordId = await chooseWordId(device, choice);
    if (wordId) await updateWord(device.database, wordId, { translation: `translation ${choice}` });
  },
  async moveWord(device, choice) {
    const wordId = await chooseWordId(device, choice);
    const collectionId = await chooseCollectionId(device, choice + 1);
    if (wordId) await updateWord(device.database, wordId, { collectionId });
  },
  async deleteWord(device, choice) {
    const wordId = await chooseWordId(device, choice);
    if (wordId) await deleteWord(device.database, wordId);
  },
  async renameCollection(device, choice) {
    const collectionId = await chooseCollectionId(device, choice);
    if (collectionId) await renameCollection(device.database, collectionId, `title ${choice}`);
  },
  async deleteCollection(device, choice) {
    const collectionId = await chooseCollectionId(device, choice);
    if (collectionId) await deleteCollection(device.database, collectionId);
  },
  async setEnrollment(device, choice) {
    const collectionId = await chooseCollectionId(device, 0, { isBuiltin: true });
    if (collectionId) await setEnrollment(device.database, SUBSCRIBER_SCOPE, collectionId, choice % 2 === 0);
  },
  async gradeWord(device, choice) {
    const wordId = await chooseWordId(device, choice);
    const grade = chooseItem(Object.values(GRADES), choice) ?? GRADES.good;
    if (wordId) device.reviews.push(await recordReview(device.database, { wordId, grade, mechanic: "flip" }));
  },
  async undoReview(device) {
    const review = device.reviews.pop();
    if (review) await undoReview(device.database, review);
  },
  async setClock(device, choice) {
    device.clock.errorMs = chooseItem(CLOCK_ERRORS_MS, choice) ?? 0;
  },
  sync: (device) => device.sync(),
  loseRequest: (device, choice) => syncWithFault(device, choice, () => Promise.reject(new Error("request lost"))),
  loseResponse: (device, choice) =>
    syncWithFault(device, choice, async (request) => {
      await sendAndDiscard(request);
      throw new Error("response lost");
    }),
  repeatRequest: (device, choice) =>
    syncWithFault(device, choice, async (request) => {
      await sendAndDiscard(request.clone());
      return fetch(request);
    }),
} satisfies Record<string, Action>;

export async function createSimulatedDevice(account: TestAccount): Promise<SimulatedDevice> {
  const clock = { errorMs: 0 };
  return { ...(await createTestDevice(account, () => Date.now() + clock.errorMs)), clock, reviews: [] };
}

async function syncWithFault(
  device: TestDevice,
  choice: number,
  sendWithFault: (request: Request) => Promise<Response>,
) {
  const path = chooseItem(WRITE_PATHS, choice);
  const isAffected = (request: Request) => request.method !== "GET" && new URL(request.url).pathname === path;
  try {
    await device.sync((request) => (isAffected(request) ? sendWithFault(request) : fetch(request)));
  } catch (error) {
    if (!hasErrorCode(error, "network_error")) throw error;
  }
}

async function sendAndDiscard(request: Request): Promise<void> {
  await (await fetch(request)).arrayBuffer();
}

async function chooseWordId({ database }: TestDevice, choice: number): Promise<string | undefined> {
  const rows = await database.read((executor) =>
    executor.select().from(cards).where(ne(cards.source, "builtin")).orderBy(cards.createdAt).limit(CANDIDATE_COUNT),
  );
  return chooseItem(rows, choice)?.wordId;
}

async function chooseCollectionId({ database }: TestDevice, choice: number, { isBuiltin = false } = {}) {
  const condition = and(eq(collections.isBuiltin, isBuiltin), isNull(collections.deletedAt));
  const rows = await database.read((executor) =>
    executor.select().from(collections).where(condition).limit(CANDIDATE_COUNT),
  );
  return chooseItem(rows, choice)?.id;
}

function chooseItem<Item>(items: Item[], choice: number): Item | undefined {
  return items[choice % items.length];
}
