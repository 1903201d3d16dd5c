import { startTestServer } from "./test-server";

export default async function setUpServer(): Promise<void> {
  process.env.TEST_API_URL = await startTestServer();
}
