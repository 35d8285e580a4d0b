import { create } from "zustand";

export type Basemap = "street" | "satellite";

export const useMapPreferences = create<{ basemap: Basemap }>(() => ({ basemap: "street" }));
