import { create } from "zustand";
import type { TreeDepth } from "@/domain/family/tree-layout";

interface TreePreferences {
  depth: TreeDepth;
  isSelfPromptDismissed: boolean;
}

export const useTreePreferences = create<TreePreferences>(() => ({
  // Four rows fit a phone's screen at a readable size.
  depth: { up: 2, down: 1 },
  isSelfPromptDismissed: false,
}));
