import { upperFirst } from "es-toolkit";
import { router } from "expo-router";
import { type ReactElement, useMemo, useState } from "react";
import { View } from "react-native";
import { AddRelativeSheet } from "@/components/person/add-relative-sheet";
import { PersonPicker } from "@/components/person/person-picker";
import { IconButton, MenuSheet, MissingRecordScreen, Screen, StackHeader } from "@/components/ui";
import type { RelativeRole } from "@/domain/family";
import { layoutTree, type Point, type Rectangle, type Size, type TreeCard } from "@/domain/family/tree-layout";
import { formatPersonName } from "@/domain/person-name";
import { useFamily } from "@/hooks/use-family";
import { type TreeFocus, useTreeFocus } from "@/hooks/use-tree-focus";
import { useTreePreferences } from "@/store/tree-preferences";
import { getCenter } from "./camera";
import { CardSizeProbe } from "./card-text";
import { FocusPanel } from "./focus-panel";
import { SelfPrompt } from "./self-prompt";
import { TreeListSheet } from "./tree-list-sheet";
import { TreeOptionsSheet } from "./tree-options-sheet";
import { TreeView } from "./tree-view";
import { handleVisibleLayout } from "./visible-layout";

const RELATIVE_ROLES: readonly RelativeRole[] = ["parent", "spouse", "sibling", "child"];

function openPerson(personId: string): void {
  router.push(`/person/${personId}`);
}

function FocusedTreeScreen({ focus }: { focus: TreeFocus }): ReactElement {
  const { person, previousPerson } = focus;
  const family = useFamily();
  const depth = useTreePreferences((preferences) => preferences.depth);
  const [cardSize, setCardSize] = useState<Size>();
  const [freeArea, setFreeArea] = useState<Rectangle>();
  const [openSheet, setOpenSheet] = useState<"search" | "options" | "list" | "roles" | null>(null);
  const [newRelativeRole, setNewRelativeRole] = useState<RelativeRole | null>(null);
  const layout = useMemo(
    () => layoutTree(family, person.id, { ...depth, cardSize }),
    [cardSize, depth, family, person.id],
  );
  const closeSheet = (): void => setOpenSheet(null);

  function findPosition(personId: string): Point {
    return getCenter(layout.cards.find((card) => card.key === personId) ?? layout.cards[0]);
  }

  function jumpToPerson(personId: string): void {
    closeSheet();
    focus.pushFocus(personId, findPosition(personId));
  }

  function selectCard(card: TreeCard): void {
    if (card.role === "focus") {
      openPerson(card.personId);
    } else {
      focus.pushFocus(card.personId, getCenter(card));
    }
  }

  return (
    <Screen>
      <StackHeader
        title="Family tree"
        actions={<IconButton icon="search" label="Find a person" onPress={() => setOpenSheet("search")} />}
      />
      <View className="flex-1 border-t border-border/60">
        <CardSizeProbe onMeasure={setCardSize} />
        {freeArea && cardSize && (
          <TreeView
            layout={layout}
            origin={focus.origin}
            freeArea={freeArea}
            toolbarButtons={
              <>
                <IconButton icon="tune" label="Tree options" onPress={() => setOpenSheet("options")} />
                {previousPerson && (
                  <IconButton
                    icon="undo"
                    label={`Back to ${formatPersonName(previousPerson)}`}
                    onPress={() => focus.popFocus(findPosition(previousPerson.id))}
                  />
                )}
              </>
            }
            onPressCard={selectCard}
            onLongPressCard={(card) => openPerson(card.personId)}
            onPressSlot={setNewRelativeRole}
          />
        )}
        <SelfPrompt onPicked={jumpToPerson} />
        <View className="pointer-events-none flex-1" onLayout={handleVisibleLayout(setFreeArea)} />
        <FocusPanel
          person={person}
          onOpenPerson={() => openPerson(person.id)}
          onAddRelative={() => setOpenSheet("roles")}
        />
      </View>
      {openSheet === "search" && (
        <PersonPicker title="Find a person" onPick={({ id }) => jumpToPerson(id)} onClose={closeSheet} />
      )}
      {openSheet === "options" && <TreeOptionsSheet onShowList={() => setOpenSheet("list")} onClose={closeSheet} />}
      {openSheet === "list" && <TreeListSheet cards={layout.cards} onPick={jumpToPerson} onClose={closeSheet} />}
      {openSheet === "roles" && (
        <MenuSheet
          title="Add relative"
          items={RELATIVE_ROLES.map((role) => ({
            label: upperFirst(role),
            icon: "addPerson",
            onPress: () => setNewRelativeRole(role),
          }))}
          onClose={closeSheet}
        />
      )}
      {newRelativeRole && (
        <AddRelativeSheet personId={person.id} role={newRelativeRole} onClose={() => setNewRelativeRole(null)} />
      )}
    </Screen>
  );
}

export function TreeScreen({ initialPersonId }: { initialPersonId: string }): ReactElement {
  const focus = useTreeFocus(initialPersonId);
  return focus ? <FocusedTreeScreen focus={focus} /> : <MissingRecordScreen recordName="person" />;
}
