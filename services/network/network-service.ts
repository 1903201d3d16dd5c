import type { SendRequest } from "@/lib/api/api-client";
import type { ReadableStore } from "@/lib/store/readable-store";

export interface NetworkService {
  /** The server's address, without a trailing slash. */
  apiUrl: string;
  isOnline: ReadableStore<boolean>;
  sendRequest: SendRequest;
}
