import type { ReactElement } from "react";
import { useStore } from "zustand";
import { type MenuItem, MenuSheet } from "@/components/ui";
import {
  acceptGroup,
  formatGroupTitle,
  getPhotoLimit,
  type ImportGroup,
  keepPhotos,
  mergeGroups,
  resolveGroupPeople,
  shareCemeteryName,
  splitGroup,
} from "@/domain/import";
import { MAX_PHOTOS_PER_GRAVE } from "@/domain/records";
import { usePeopleLookup } from "@/hooks/use-people-lookup";
import { createId } from "@/services/create-id";
import type { ImportStore } from "@/store/import-store";
import { GroupEditSheet } from "./group-edit-sheet";
import { JoinSheet } from "./join-sheet";
import { PhotoChoiceSheet } from "./photo-choice-sheet";

export interface GroupSheetRequest {
  kind: "menu" | "edit" | "keep" | "split" | "join";
  groupId: string;
}

interface GroupSheetProps {
  request: GroupSheetRequest;
  store: ImportStore;
  onChangeRequest: (request: GroupSheetRequest | null) => void;
}

/** Renders the sheet that a card requested and applies its result to `store`. */
export function GroupSheet({
  request: { kind, groupId },
  store,
  onChangeRequest,
}: GroupSheetProps): ReactElement | null {
  const { groups } = useStore(store);
  const lookup = usePeopleLookup();
  const group = groups.find(({ id }) => id === groupId);
  if (!group) {
    return null;
  }
  const closeSheet = (): void => onChangeRequest(null);

  const replaceGroup = (replacement: ImportGroup | ImportGroup[]): void => {
    store.updateGroup(groupId, () => replacement);
    closeSheet();
  };

  const saveEdit = (editedGroup: ImportGroup): void => {
    store.updateGroups((allGroups) => shareCemeteryName(allGroups, editedGroup, group.cemeteryName));
    replaceGroup(acceptGroup(editedGroup));
  };

  const joinGroup = (target: ImportGroup): void => {
    const [targetPeople, sourcePeople] = [target, group].map((member) => resolveGroupPeople(member, lookup, createId));
    store.updateGroup(target.id, () => mergeGroups(target, group, targetPeople, sourcePeople));
    replaceGroup([]);
  };

  const photoItems: MenuItem[] = [
    { label: "Split into two graves", icon: "split", onPress: () => onChangeRequest({ kind: "split", groupId }) },
    { label: "Choose photos to keep", icon: "photos", onPress: () => onChangeRequest({ kind: "keep", groupId }) },
  ];
  const menuItems: MenuItem[] = [
    ...(group.photos.length > 1 ? photoItems : []),
    { label: "Join with another card", icon: "merge", onPress: () => onChangeRequest({ kind: "join", groupId }) },
  ];

  switch (kind) {
    case "menu":
      return <MenuSheet title={formatGroupTitle(group)} items={menuItems} onClose={closeSheet} />;
    case "edit":
      return <GroupEditSheet group={group} groups={groups} onSubmit={saveEdit} onClose={closeSheet} />;
    case "join":
      return <JoinSheet group={group} groups={groups} onPick={joinGroup} onClose={closeSheet} />;
    case "split":
      return (
        <PhotoChoiceSheet
          title="Split into two graves"
          instructions="Choose the photos that show the other grave."
          submitVerb="Move"
          photos={group.photos}
          maxCount={group.photos.length - 1}
          onSubmit={(assetIds) => replaceGroup(splitGroup(group, assetIds, createId()))}
          onClose={closeSheet}
        />
      );
    case "keep":
      return (
        <PhotoChoiceSheet
          title="Photos to keep"
          instructions={`A grave holds up to ${MAX_PHOTOS_PER_GRAVE} photos. The others stay in your library.`}
          submitVerb="Keep"
          photos={group.photos}
          initialPhotos={group.photos.slice(0, getPhotoLimit(group))}
          maxCount={getPhotoLimit(group)}
          onSubmit={(assetIds) => replaceGroup(acceptGroup(keepPhotos(group, assetIds)))}
          onClose={closeSheet}
        />
      );
  }
}
