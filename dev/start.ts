import concurrently from "concurrently";

import { loadEnvironment } from "./load-environment";

loadEnvironment();
const serverPort = process.env.PORT ?? "8080";
const previewPort = process.env.PREVIEW_PORT ?? "8081";

console.log(`Browser preview: http://localhost:${previewPort} (F2 opens the developer menu)`);

const { result } = concurrently(
  [
    { command: "go -C server run ./dev" },
    {
      command: `expo start dev --offline --dev-client --port ${previewPort}`,
      env: { EXPO_PUBLIC_SERVER_PORT: serverPort },
    },
  ],
  // Raw mode leaves the terminal to Expo, which prints its QR code and reads keys.
  { raw: true, killOthersOn: ["failure", "success"] },
);
result.catch(() => process.exit(1));
