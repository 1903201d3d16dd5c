// The server's public pages show the same text.
export { default as legal } from "@/server/internal/legal/data/en.json";
