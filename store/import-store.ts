import { createStore, type StoreApi } from "zustand/vanilla";
import type { ImportGroup, ImportPhoto } from "@/domain/import";

interface ImportActions {
  updateGroups(update: (groups: readonly ImportGroup[]) => readonly ImportGroup[]): void;
  /** Replaces the group with what `update` returns: one group, several or none. */
  updateGroup(groupId: string, update: (group: ImportGroup) => ImportGroup | ImportGroup[]): void;
  updatePhoto(photo: ImportPhoto): void;
}

export type ImportStore = StoreApi<{ groups: readonly ImportGroup[] }> & ImportActions;

/** Holds one review in memory. A group that an action does not change keeps its identity, so its card does not render. */
export function createImportStore(initialGroups: readonly ImportGroup[]): ImportStore {
  const store = createStore(() => ({ groups: initialGroups }));
  const updateGroups: ImportActions["updateGroups"] = (update) =>
    store.setState(({ groups }) => ({ groups: update(groups) }));

  return {
    ...store,
    updateGroups,
    updateGroup: (groupId, update) =>
      updateGroups((groups) => groups.flatMap((group) => (group.id === groupId ? update(group) : group))),
    updatePhoto(photo) {
      const isSameAsset = ({ assetId }: ImportPhoto): boolean => assetId === photo.assetId;
      updateGroups((groups) =>
        groups.map((group) =>
          group.photos.some(isSameAsset)
            ? { ...group, photos: group.photos.map((member) => (isSameAsset(member) ? photo : member)) }
            : group,
        ),
      );
    },
  };
}
