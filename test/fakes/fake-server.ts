import { createStore } from "zustand/vanilla";

import { createApiClient } from "@/lib/api/api-client";
import type { Entitlement, EntitlementStatus, ErrorCode, Purchase, User, UserPatch } from "@/lib/api/schema.gen";
import { SCENES } from "@/test/builders/missions";

/** Returns a Response, a value to send as JSON, or undefined for status 204. */
type RouteHandler = (body: never, url: URL) => unknown;

export const TEST_TOKEN = "test-token";
const SYNC_EPOCH = "00000000-0000-4000-8000-000000000002";
const apiUrl = "http://localhost";

const defaultUser: User = {
  id: "00000000-0000-4000-8000-000000000001",
  email: "learner@example.com",
  targetLang: "es",
  nativeLang: "en",
  interfaceLang: "en",
  level: "A2",
  reminderTime: null,
  widgetCollectionId: null,
  appearance: "system",
  isOnboarded: true,
  createdAt: "2026-01-01T00:00:00Z",
};

const defaultEntitlement: Entitlement = {
  status: "active",
  productId: "dilo_annual",
  expiresAt: "2099-01-01T00:00:00Z",
  freeLimits: { ownWordCount: 3, trialCallMinutes: 3 },
  freeCollectionId: null,
  isTrialCallAvailable: true,
};

export interface FakeServerOptions {
  user?: Partial<User>;
  entitlement?: Partial<Entitlement>;
}

export function createErrorResponse(status: number, code: ErrorCode): Response {
  return Response.json({ code, message: `fake server error ${code}` }, { status });
}

/** The API of one subscriber with no remote changes. A route is named like "POST /calls". */
export function createFakeServer(options: FakeServerOptions = {}) {
  const user = { ...defaultUser, ...options.user };
  const entitlement = { ...defaultEntitlement, ...options.entitlement };
  const handlers = { ...createAccountHandlers(user, entitlement), ...createSyncHandlers() };
  const requests: { route: string; body: unknown }[] = [];
  const isOnline = createStore<boolean>(() => true);

  async function sendRequest(request: Request): Promise<Response> {
    if (!isOnline.getState()) throw new TypeError("Network request failed");
    const url = new URL(request.url);
    const route = `${request.method} ${url.pathname}`;
    const body: unknown = request.body ? JSON.parse(await request.text()) : undefined;
    requests.push({ route, body });

    const handler = handlers[route];
    if (!handler) return createErrorResponse(404, "not_found");
    const result = await handler(body as never, url);
    if (result instanceof Response) return result;
    return result === undefined ? new Response(null, { status: 204 }) : Response.json(result);
  }

  return {
    user,
    entitlement,
    api: createApiClient({ baseUrl: apiUrl, sendRequest, getToken: () => TEST_TOKEN }),
    network: { apiUrl, isOnline, sendRequest },
    setHandler: (route: string, handler: RouteHandler) => void (handlers[route] = handler),
    listRequestBodies: (route: string) => requests.filter((entry) => entry.route === route).map((entry) => entry.body),
  };
}

function createAccountHandlers(user: User, entitlement: Entitlement): Record<string, RouteHandler> {
  const getSession = () => ({ token: TEST_TOKEN, user });
  return {
    "POST /auth/sign-up": getSession,
    "POST /auth/sign-in": getSession,
    "POST /auth/refresh": getSession,
    "POST /auth/sign-out": () => undefined,
    "POST /auth/password-reset": () => undefined,
    "POST /auth/password-reset/confirm": getSession,
    "GET /me": () => user,
    "PATCH /me": (patch: UserPatch) =>
      Object.assign(user, patch, { settingTimes: { ...user.settingTimes, ...patch.settingTimes } }),
    "DELETE /me": () => undefined,
    "GET /entitlement": () => entitlement,
    "POST /entitlement/purchases": ({ receipt }: Purchase) =>
      Object.assign(entitlement, { status: receipt as EntitlementStatus }),
  };
}

function createSyncHandlers(): Record<string, RouteHandler> {
  const getPageInfo = () => ({ cursor: "0", hasMore: false, serverTime: new Date().toISOString() });
  const acceptRows = () => ({ rejectedRows: [] });
  return {
    "GET /audio": (_, url) => new Response(url.searchParams.get("text")),
    "GET /sync/status": () => ({ epoch: SYNC_EPOCH, serverTime: new Date().toISOString() }),
    "GET /builtin-collections": () => undefined,
    "GET /enrollments": () => ({ ...getPageInfo(), enrollments: [] }),
    "GET /collections": () => ({ ...getPageInfo(), collections: [] }),
    "GET /words": () => ({ ...getPageInfo(), words: [] }),
    "GET /scenes": () => ({ scenes: SCENES, hasLanguageModel: false }),
    "GET /reviews/logs": () => ({ ...getPageInfo(), logs: [] }),
    "GET /calls": () => ({ ...getPageInfo(), calls: [] }),
    "PUT /enrollments": acceptRows,
    "PUT /collections": acceptRows,
    "PUT /words": acceptRows,
    "POST /reviews/sync": () => ({ ...getPageInfo(), ...acceptRows(), states: [], logs: [] }),
  };
}
