import type { ReactElement } from "react";
import { View } from "react-native";
import { AppText, Button, Card, Icon, ListRow, Notice } from "@/components/ui";
import { acceptGroup, formatGroupTitle, getPhotoLimit, type ImportGroup } from "@/domain/import";
import { formatCount } from "@/domain/text";
import type { ImportStore } from "@/store/import-store";
import { GroupHeader } from "./group-header";
import { GroupMatches } from "./group-matches";
import { GroupPeople } from "./group-people";
import type { GroupSheetRequest } from "./group-sheet";
import { PhotoStrip } from "./photo-strip";

interface GroupCardProps {
  group: ImportGroup;
  cardNumber: number;
  store: ImportStore;
  onOpenSheet: (request: GroupSheetRequest) => void;
}

export function GroupCard({ group, cardNumber, store, onOpenSheet }: GroupCardProps): ReactElement {
  const { id: groupId, pin, photos, decision } = group;
  const isOverLimit = photos.length > getPhotoLimit(group);
  const openSheet = (kind: GroupSheetRequest["kind"]): void => onOpenSheet({ kind, groupId });
  const updateFields = (fields: Partial<ImportGroup>): void =>
    store.updateGroup(groupId, (current) => ({ ...current, ...fields }));

  if (decision === "discarded") {
    return (
      <Card>
        <ListRow
          title={formatGroupTitle(group)}
          titleColor="muted"
          subtitle={pin ? "Discarded" : "Dropped"}
          accessory={
            <Button
              label="Restore"
              variant="plain"
              size="small"
              onPress={() => updateFields({ decision: "pending" })}
            />
          }
        />
      </Card>
    );
  }
  return (
    <Card role="group" aria-label={pin ? `Grave ${cardNumber}` : "Unplaced photo"}>
      <GroupHeader group={group} cardNumber={cardNumber} onOpenMenu={() => openSheet("menu")} />
      <View className="gap-3 px-3.5 pb-3.5">
        <PhotoStrip photos={photos} />
        <GroupPeople group={group} />
        <GroupMatches group={group} onChange={updateFields} />
        {isOverLimit && (
          <Notice
            tone="warning"
            title={`There is room for ${formatCount(getPhotoLimit(group), "photo")}`}
            action={{ label: "Choose which to keep", onPress: () => openSheet("keep") }}
          />
        )}
        <View className="flex-row flex-wrap gap-2">
          <Button
            label={pin ? "Discard" : "Drop"}
            variant="secondary"
            size="small"
            className="grow"
            onPress={() => updateFields({ decision: "discarded" })}
          />
          <Button
            label={pin ? "Edit" : "Place pin"}
            variant={pin ? "secondary" : "tinted"}
            size="small"
            className="grow"
            onPress={() => openSheet("edit")}
          />
          {pin && decision === "pending" && (
            <Button
              label="Confirm"
              variant="tinted"
              size="small"
              className="min-w-32 grow"
              onPress={() => (isOverLimit ? openSheet("keep") : store.updateGroup(groupId, acceptGroup))}
            />
          )}
          {decision === "accepted" && (
            <View role="status" className="min-h-11 min-w-32 grow flex-row items-center justify-center gap-1.5">
              <Icon name="checked" size={20} color="success" />
              <AppText variant="label" color="success">
                Confirmed
              </AppText>
            </View>
          )}
        </View>
      </View>
    </Card>
  );
}
