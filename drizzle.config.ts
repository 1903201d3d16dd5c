import { defineConfig } from "drizzle-kit";

export default defineConfig({
  dialect: "sqlite",
  driver: "expo",
  schema: "./lib/database/schema.ts",
  out: "./lib/database/migrations",
});
