import { groupBy } from "es-toolkit";
import type { ReactElement } from "react";
import { RowGroup, Section } from "@/components/ui";
import type { LinkOffer } from "@/domain/family";
import { formatShortName } from "@/domain/person-name";
import { formatList, joinDetails } from "@/domain/text";
import type { NewRelativeState } from "@/hooks/use-new-relative";
import { NatureControl } from "./nature-control";
import { PersonRow } from "./person-row";

const OFFER_TITLES: Record<LinkOffer["type"], string> = {
  otherParent: "Other parent",
  sharedChild: "Also a parent of",
  sharedParent: "Parents they share",
  spouse: "Married to",
};

function groupOffers(offers: readonly LinkOffer[]): [title: string, offers: LinkOffer[]][] {
  return Object.entries(groupBy(offers, (offer) => OFFER_TITLES[offer.type]));
}

/** Returns "Married to: Luis · Also a parent of: Elena and Mateo". */
export function summarizeOffers(offers: readonly LinkOffer[]): string {
  const summaries = groupOffers(offers).map(([title, group]) => {
    const names = group.map((offer) => formatShortName(offer.thirdPerson));
    return `${title}: ${formatList(names)}`;
  });
  return joinDetails(...summaries);
}

/** The nature of a new relative's link, and the further links that are offered with it. */
export function LinkOptions({ state }: { state: NewRelativeState }): ReactElement {
  return (
    <>
      {groupOffers(state.offers).map(([title, offers]) => (
        <Section key={title} title={title}>
          <RowGroup>
            {offers.map((offer) => (
              <PersonRow
                key={offer.thirdPerson.id}
                person={offer.thirdPerson}
                isChecked={state.acceptedOffers.includes(offer)}
                onPress={() => state.toggleOffer(offer)}
              />
            ))}
          </RowGroup>
        </Section>
      ))}
      {state.hasNature && <NatureControl value={state.nature} onChange={state.setNature} />}
    </>
  );
}
