import { invariant } from "es-toolkit";
import { createContext, useContext } from "react";
import { useStore } from "zustand";

import type { AppServices } from "@/services/app-services";

export const ServicesContext = createContext<AppServices | null>(null);

export function useServices(): AppServices {
  const services = useContext(ServicesContext);
  invariant(services, "useServices requires a ServicesContext provider");
  return services;
}

export function useIsOnline(): boolean {
  return useStore(useServices().network.isOnline);
}

export function useIsScreenReaderEnabled(): boolean {
  return useStore(useServices().screenReader.isEnabled);
}
