import { compact } from "es-toolkit";
import { type ReactElement, useState } from "react";
import { View } from "react-native";
import {
  AppText,
  Avatar,
  Button,
  IconButton,
  MissingRecordScreen,
  PressTarget,
  ScrollScreen,
  StatusView,
} from "@/components/ui";
import { type FamilyMember, findRelationshipChain } from "@/domain/family";
import { formatPersonName, formatShortName } from "@/domain/person-name";
import { useFamily } from "@/hooks/use-family";
import { useSelfPerson } from "@/hooks/use-kinship";
import { useTable } from "@/hooks/use-records";
import { PersonAvatar } from "./person-avatar";
import { PersonPicker } from "./person-picker";
import { RelationshipChainView } from "./relationship-chain-view";

type ChainEnd = "from" | "to";

function PersonTile({ person, onPress }: { person: FamilyMember | undefined; onPress: () => void }): ReactElement {
  return (
    <PressTarget className="flex-1 items-center gap-1 self-stretch rounded-2xl bg-card px-2 py-3" onPress={onPress}>
      {person ? <PersonAvatar person={person} /> : <Avatar initials="?" />}
      <AppText variant="label" numberOfLines={2} className="max-w-full grow text-center">
        {person ? formatPersonName(person) : "Someone"}
      </AppText>
      <AppText variant="footnote" color="accent" className="font-semibold">
        {person ? "Change" : "Choose"}
      </AppText>
    </PressTarget>
  );
}

function RelationshipResult({ from, to }: Record<ChainEnd, FamilyMember>): ReactElement {
  const selfId = useSelfPerson()?.id;
  const chain = findRelationshipChain(useFamily(), from.id, to.id);
  if (!chain) {
    return (
      <StatusView
        icon="unlink"
        title="No link is recorded"
        message="Add the parents, spouses or siblings who connect them, and the chain appears here."
      />
    );
  }
  const subject = to.id === selfId ? "You are" : `${formatShortName(to)} is`;
  const [object, possessive] =
    from.id === selfId ? ["you", "your"] : [formatShortName(from), `${formatShortName(from)}'s`];
  return (
    <>
      <View accessible role="status" aria-live="polite">
        <AppText color="muted" className="text-center">
          {chain.term ? `${subject} ${possessive}` : `${subject} connected to ${object}`}
        </AppText>
        <AppText variant="title" maxFontSizeMultiplier={1.5} className="text-center">
          {chain.term ?? `in ${chain.steps.length} steps`}
        </AppText>
      </View>
      <RelationshipChainView firstPerson={from} chain={chain} />
    </>
  );
}

/** Shows what `personId` is to "me", and lets either person be changed. */
export function RelationshipScreen({ personId }: { personId: string }): ReactElement {
  const people = useTable("people");
  const selfId = useSelfPerson()?.id;
  const [ids, setIds] = useState<Partial<Record<ChainEnd, string>>>({
    from: selfId,
    to: personId === selfId ? undefined : personId,
  });
  const [pickedEnd, setPickedEnd] = useState<ChainEnd | null>(null);
  const from = people.get(ids.from);
  const to = people.get(ids.to);
  if (!from && !to) {
    return <MissingRecordScreen recordName="person" />;
  }

  return (
    <ScrollScreen title="How are we related?">
      <View className="flex-row items-center gap-1">
        <PersonTile person={from} onPress={() => setPickedEnd("from")} />
        <IconButton
          icon="sync"
          label="Swap the two people"
          variant="plain"
          onPress={() => setIds({ from: ids.to, to: ids.from })}
        />
        <PersonTile person={to} onPress={() => setPickedEnd("to")} />
      </View>
      {from && to ? (
        <RelationshipResult from={from} to={to} />
      ) : (
        <StatusView
          icon="people"
          title="Compare two people"
          message="See what they are to each other, and who links them."
        >
          <Button label="Choose a person" onPress={() => setPickedEnd(from ? "to" : "from")} />
        </StatusView>
      )}
      {pickedEnd && (
        <PersonPicker
          title="Choose a person"
          excludedIds={compact([pickedEnd === "from" ? ids.to : ids.from])}
          onPick={(person) => {
            setIds({ ...ids, [pickedEnd]: person.id });
            setPickedEnd(null);
          }}
          onClose={() => setPickedEnd(null)}
        />
      )}
    </ScrollScreen>
  );
}
