import { createFakeServer } from "@/test/fakes/fake-server";
import { createMemoryStorage } from "@/test/fakes/memory-storage";

import { loadProfile } from "./profile";

async function createTestProfile() {
  const server = createFakeServer({ user: { level: "A2" } });
  const storage = createMemoryStorage();
  const reloadProfile = () => loadProfile(server.api, storage, { ...server.user });
  return { server, reloadProfile, profile: await reloadProfile() };
}

test("an update applies before any request", async () => {
  const { profile } = await createTestProfile();

  profile.update({ level: "B1" });

  expect(profile.state.getState().user.level).toBe("B1");
});

test("a pending update reaches the server after a restart", async () => {
  const { profile, reloadProfile, server } = await createTestProfile();
  profile.update({ level: "B1" });

  await (await reloadProfile()).sync();

  expect(server.user.level).toBe("B1");
});

test("sync loads a change from another device", async () => {
  const { profile, server } = await createTestProfile();
  server.user.appearance = "dark";

  await profile.sync();

  expect(profile.state.getState().user.appearance).toBe("dark");
});

test("an update during a sync stays pending", async () => {
  const { profile, server } = await createTestProfile();
  server.setHandler("GET /me", () => {
    profile.update({ level: "C1" });
    return server.user;
  });

  await profile.sync();

  expect(profile.state.getState()).toMatchObject({ user: { level: "C1" }, pendingPatch: { level: "C1" } });
});
