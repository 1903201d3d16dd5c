import { getMorningTimeZone } from "../morning-time-zone";

import { startTestServer } from "./test-server";

export default async function setUpEnvironment(): Promise<void> {
  process.env.TZ = getMorningTimeZone();
  process.env.TEST_API_URL = await startTestServer();
}
