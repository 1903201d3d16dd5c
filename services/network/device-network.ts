import { addNetworkStateListener, getNetworkStateAsync, type NetworkState } from "expo-network";
import { createStore } from "zustand/vanilla";

import type { NetworkService } from "./network-service";

export function createDeviceNetwork(apiUrl: string): NetworkService {
  const isOnline = createStore(() => true);
  const updateState = (state: NetworkState) => isOnline.setState(state.isConnected !== false);
  addNetworkStateListener(updateState);
  void getNetworkStateAsync().then(updateState);
  return { apiUrl: apiUrl.replace(/\/$/, ""), isOnline, sendRequest: (request, options) => fetch(request, options) };
}
