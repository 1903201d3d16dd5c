import type { StoreApi } from "zustand/vanilla";

/** Observable state that only its creator changes. Components read it with zustand's useStore. */
export type ReadableStore<State> = Omit<StoreApi<State>, "setState">;
