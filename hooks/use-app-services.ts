import { createContext, use } from "react";
import type { AppServices } from "@/services/app-services";
import type { Devices } from "@/services/device/devices";

export const AppServicesContext = createContext<AppServices | null>(null);

export function useAppServices(): AppServices {
  const services = use(AppServicesContext);
  if (!services) {
    throw new Error("useAppServices() requires an AppServicesContext provider");
  }
  return services;
}

export function useDevices(): Devices {
  return useAppServices().devices;
}
