import { Fragment, type ReactElement } from "react";
import { router } from "expo-router";
import { View } from "react-native";
import { AppText, Card, Section } from "@/components/ui";
import type { FamilyMember, RelationshipChain } from "@/domain/family";
import { formatLifespan } from "@/domain/life-date";
import { joinDetails } from "@/domain/text";
import { useSelfPerson } from "@/hooks/use-kinship";
import { PersonRow } from "./person-row";

const POSSESSIVES = { female: "her", male: "his", unknown: "their" };

function ChainPerson({ person, isCommonAncestor }: { person: FamilyMember; isCommonAncestor?: boolean }): ReactElement {
  return (
    <View className={isCommonAncestor ? "bg-accent-soft" : undefined}>
      <PersonRow
        person={person}
        subtitle={joinDetails(formatLifespan(person), isCommonAncestor && "Common ancestor")}
        onPress={() => router.push(`/person/${person.id}`)}
      />
    </View>
  );
}

/** The line between two avatars. Its column has the width of an avatar. */
function ChainConnector({ label }: { label: string }): ReactElement {
  return (
    <View className="z-10 flex-row gap-3 px-3.5">
      <View className="w-11 items-center">
        <View className="-my-1.5 w-0.5 flex-1 rounded-full bg-accent" />
      </View>
      <AppText variant="label" color="accent" className="flex-1 py-0.5">
        {label}
      </AppText>
    </View>
  );
}

interface RelationshipChainViewProps {
  firstPerson: FamilyMember;
  chain: RelationshipChain;
}

export function RelationshipChainView({ firstPerson, chain }: RelationshipChainViewProps): ReactElement {
  const selfId = useSelfPerson()?.id;
  return (
    <Section title="Step by step">
      <Card className="py-1">
        <ChainPerson person={firstPerson} />
        {chain.steps.map(({ person, term }, index) => {
          const previous = chain.steps[index - 1]?.person ?? firstPerson;
          const possessive = previous.id === selfId ? "your" : POSSESSIVES[previous.sex ?? "unknown"];
          return (
            <Fragment key={index}>
              <ChainConnector label={`${possessive} ${term}`} />
              <ChainPerson person={person} isCommonAncestor={person.id === chain.commonAncestorId} />
            </Fragment>
          );
        })}
      </Card>
    </Section>
  );
}
