import { focusManager } from "@tanstack/react-query";
import { type Href, router } from "expo-router";
import type { Coordinates } from "@/domain/geo";
import type { OpenAccount } from "@/services/accounts/account-manager";
import type { AppServices } from "@/services/app-services";
import { addLibraryFiles } from "./devices/photo-library";
import { createFavorControls, type FavorControls } from "./favor-controls";
import { addSampleLibraryPhotos, loadSampleFamily } from "./samples/load-samples";
import { useSimulator, walkToPosition } from "./simulator";
import type { SimulatorState } from "./simulator-state";

/** The operations of the control panel. Browser tests call them through `window.devControls`. */
export interface DevControls extends FavorControls {
  /** Opens a guest account when no account is open. */
  getAccount(): Promise<OpenAccount>;
  pushRoute(href: Href): void;
  updateSimulator(state: Partial<SimulatorState>): void;
  walkToNextGrave(): Promise<void>;
  addLibraryFiles(files: Iterable<File>): Promise<void>;
  addSampleLibraryPhotos(): Promise<void>;
  loadSampleFamily(): Promise<void>;
}

const SYSTEM_SETTINGS = ["locationPermission", "libraryPermission", "cameraSource", "positionSource"];

/** On a phone, permissions and the library change while the app is in the background. */
function simulateAppSwitch(): void {
  focusManager.setFocused(false);
  setTimeout(() => focusManager.setFocused(true), 0);
}

function findNextGrave({ database }: OpenAccount): Coordinates | undefined {
  const { graves, trips } = database.records.getState();
  const pathIds = location.pathname.split("/");
  const trip = pathIds.map(trips.get).find(Boolean) ?? trips.list().find(({ status }) => status === "active");
  return (
    pathIds.map(graves.get).find(Boolean) ?? graves.get(trip?.stops.find(({ state }) => state === "pending")?.graveId)
  );
}

export function createDevControls({ accounts }: AppServices): DevControls {
  async function getAccount(): Promise<OpenAccount> {
    const state = accounts.state.getState();
    switch (state.status) {
      case "open":
        return state.account;
      case "failed":
        throw state.error;
      case "signedOut":
        return accounts.continueAsGuest().then(getAccount);
      case "loading":
        return new Promise(accounts.state.subscribe).then(getAccount);
    }
  }

  return {
    ...createFavorControls(accounts, getAccount),
    getAccount,
    pushRoute: (href) => router.push(href),
    updateSimulator(state) {
      useSimulator.setState(state);
      if (SYSTEM_SETTINGS.some((name) => name in state)) {
        simulateAppSwitch();
      }
    },
    async walkToNextGrave() {
      const grave = findNextGrave(await getAccount());
      if (!grave) {
        throw new Error("Open a grave or start a trip first.");
      }
      walkToPosition(grave);
    },
    addLibraryFiles: (files) => addLibraryFiles(files).then(simulateAppSwitch),
    addSampleLibraryPhotos: () => addSampleLibraryPhotos().then(simulateAppSwitch),
    loadSampleFamily: () => getAccount().then(loadSampleFamily),
  };
}
