import { millisecondsInDay, millisecondsInHour, millisecondsInMinute } from "date-fns/constants";
import { and, eq, isNull, ne } from "drizzle-orm";

import { hasErrorCode } from "@/lib/api/api-error";
import { cards, collections } from "@/lib/database/schema";
import { WORD_ACTIONS } from "@/lib/review/derive-state";
import {
  recordCallReview,
  recordReview,
  recordWordAction,
  undoReview,
  type RecordedReview,
} from "@/lib/review/record-review";
import { GRADES } from "@/lib/review/schedule-review";
import { addWord } from "@/lib/words/add-words";
import { deleteCollection, renameCollection, setEnrollment } from "@/lib/words/collection-mutations";
import { deleteWord, updateWord } from "@/lib/words/word-mutations";
import { buildUsedWord } from "@/test/builders/history";
import { seedCollection, SUBSCRIBER_SCOPE } from "@/test/builders/words";

import { createTestDevice, type TestAccount, type TestDevice } from "./test-device";
import { createBackup, restoreBackup } from "./test-server";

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

/** What the devices of one run share, and what their learner has done. */
export interface Simulation {
  account: TestAccount;
  databaseUrl: string;
  backup?: Buffer;
  addedWordIds: string[];
  deletedWordIds: string[];
  /** For each deleted collection, the words that the deleting devices had in it. */
  deletedCollections: Map<string, string[]>;
  standingLogIds: Set<string>;
}

export interface SimulatedDevice extends TestDevice {
  simulation: Simulation;
  clock: { errorMs: number };
  undoableReviews: RecordedReview[];
  /** The collection of each word after this device's latest edit or move of it. */
  collectionIdsByWordId: Map<string, string>;
}

/** `choice` selects the row, grade or route. An action without a candidate row does nothing. */
type Action = (device: SimulatedDevice, choice: number) => Promise<unknown>;

export const actions = {
  async addCollection({ database, simulation }) {
    const seeds = [{ term: database.generateId() }, { term: database.generateId() }];
    const { words } = await seedCollection(database, { title: database.generateId(), words: seeds });
    simulation.addedWordIds.push(...words.map((word) => word.id));
  },
  async addWord(device, choice) {
    const collectionId = await chooseCollectionId(device, choice);
    if (!collectionId) return;
    const word = { collectionId, term: device.database.generateId(), translation: "translation" };
    device.simulation.addedWordIds.push(await addWord(device.database, SUBSCRIBER_SCOPE, word));
  },
  async editWord(device, choice) {
    const card = await chooseCard(device, choice);
    if (!card) return;
    await updateWord(device.database, card.wordId, { translation: `translation ${choice}` });
    device.collectionIdsByWordId.set(card.wordId, card.collectionId);
  },
  async moveWord(device, choice) {
    const card = await chooseCard(device, choice);
    const collectionId = await chooseCollectionId(device, choice + 1);
    if (!card || !collectionId) return;
    await updateWord(device.database, card.wordId, { collectionId });
    device.collectionIdsByWordId.set(card.wordId, collectionId);
  },
  async deleteWord(device, choice) {
    const card = await chooseCard(device, choice);
    if (!card) return;
    await deleteWord(device.database, card.wordId);
    device.simulation.deletedWordIds.push(card.wordId);
  },
  async renameCollection(device, choice) {
    const collectionId = await chooseCollectionId(device, choice);
    if (collectionId) await renameCollection(device.database, collectionId, `title ${choice}`);
  },
  async deleteCollection(device, choice) {
    const collectionId = await chooseCollectionId(device, choice);
    if (!collectionId) return;
    const { deletedCollections } = device.simulation;
    const wordIds = (await listOwnCards(device))
      .filter((card) => card.collectionId === collectionId)
      .map((card) => card.wordId);
    await deleteCollection(device.database, collectionId);
    deletedCollections.set(collectionId, [...(deletedCollections.get(collectionId) ?? []), ...wordIds]);
  },
  async setEnrollment(device, choice) {
    const collectionId = await chooseCollectionId(device, 0, { isBuiltin: true });
    if (collectionId) await setEnrollment(device.database, SUBSCRIBER_SCOPE, collectionId, choice % 2 === 0);
  },
  async gradeWord(device, choice) {
    const card = await chooseCard(device, choice);
    if (!card) return;
    const grade = chooseItem(Object.values(GRADES), choice) ?? GRADES.good;
    const review = await recordReview(device.database, { wordId: card.wordId, grade, mechanic: "flip" });
    device.undoableReviews.push(review);
    device.simulation.standingLogIds.add(review.logId);
  },
  async applyWordAction(device, choice) {
    const card = await chooseCard(device, choice);
    if (!card) return;
    const action = chooseItem([...WORD_ACTIONS], choice) ?? "pause";
    const log = await recordWordAction(device.database, card.wordId, action);
    device.undoableReviews.push(log);
    device.simulation.standingLogIds.add(log.logId);
  },
  async useWordInCall(device, choice) {
    const card = await chooseCard(device, choice);
    if (!card) return;
    const usedWord = buildUsedWord(card.wordId, Date.now() - choice * millisecondsInMinute);
    await recordCallReview(device.database, usedWord);
    device.simulation.standingLogIds.add(usedWord.reviewLogId);
  },
  async undoReview(device) {
    const review = device.undoableReviews.pop();
    if (!review) return;
    await undoReview(device.database, review);
    device.simulation.standingLogIds.delete(review.logId);
  },
  /** Restores the backup if there is one, and otherwise creates it. */
  async createOrRestoreBackup({ simulation }) {
    const { backup, databaseUrl } = simulation;
    if (backup) restoreBackup(databaseUrl, backup);
    simulation.backup = backup ? undefined : createBackup(databaseUrl);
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

export function createSimulation(account: TestAccount, databaseUrl: string): Simulation {
  return {
    account,
    databaseUrl,
    addedWordIds: [],
    deletedWordIds: [],
    deletedCollections: new Map(),
    standingLogIds: new Set(),
  };
}

export async function createSimulatedDevice(simulation: Simulation): Promise<SimulatedDevice> {
  const clock = { errorMs: 0 };
  const device = await createTestDevice(simulation.account, () => Date.now() + clock.errorMs);
  return { ...device, simulation, clock, undoableReviews: [], collectionIdsByWordId: new Map() };
}

export function listOwnCards({ database }: TestDevice) {
  return database.read((executor) =>
    executor.select().from(cards).where(ne(cards.source, "builtin")).orderBy(cards.createdAt),
  );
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

async function chooseCard(device: TestDevice, choice: number) {
  return chooseItem((await listOwnCards(device)).slice(0, CANDIDATE_COUNT), choice);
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
