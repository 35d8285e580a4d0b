import "./globals.css";
import { registerRootComponent } from "expo";
import { ExpoRoot } from "expo-router";
import { preventAutoHideAsync } from "expo-splash-screen";
import type { ReactElement } from "react";
import { AppServicesContext } from "@/hooks/use-app-services";
import { type AppServices, startAppServices } from "@/services/app-services";
import type { Devices } from "@/services/device/devices";

const routes = require.context("./app", true, /\.tsx$/);

/** Starts the app on the given device implementations. Both entry points call it once. */
export function mount(devices: Devices): AppServices {
  void preventAutoHideAsync();
  const services = startAppServices(devices);
  registerRootComponent(function Root(): ReactElement {
    return (
      <AppServicesContext value={services}>
        <ExpoRoot context={routes} />
      </AppServicesContext>
    );
  });
  return services;
}
