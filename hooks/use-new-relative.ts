import { useState } from "react";
import {
  type FamilyMember,
  type LinkOffer,
  listLinkOffers,
  listNewLinks,
  type NewRelative,
  validateLinks,
} from "@/domain/family";
import { formatPersonName } from "@/domain/person-name";
import { UserFacingError } from "@/domain/user-facing-error";
import { createId } from "@/services/create-id";
import { showSnackbar } from "@/store/snackbar-store";
import { useFamily } from "./use-family";
import { useDatabase } from "./use-records";

export interface NewRelativeState {
  hasNature: boolean;
  nature: NewRelative["nature"];
  offers: readonly LinkOffer[];
  acceptedOffers: readonly LinkOffer[];
  setNature(nature: NewRelative["nature"]): void;
  toggleOffer(offer: LinkOffer): void;
  /** Saves the links, and `newPerson` if given, in one transaction. */
  saveRelative(newPerson?: FamilyMember): Promise<void>;
}

function getOfferKey({ type, thirdPerson }: LinkOffer): string {
  return `${type}/${thirdPerson.id}`;
}

export function useNewRelative({ person, relative, role }: Omit<NewRelative, "nature">): NewRelativeState {
  const database = useDatabase();
  const family = useFamily();
  const [nature, setNature] = useState<NewRelative["nature"]>();
  const [choicesByKey, setChoicesByKey] = useState<Record<string, boolean>>({});
  const newRelative = { person, relative, role, nature };
  const offers = listLinkOffers(family, newRelative);
  const acceptedOffers = offers.filter((offer) => choicesByKey[getOfferKey(offer)] ?? offer.isPreselected);

  function toggleOffer(offer: LinkOffer): void {
    // A child has one other parent, so those offers exclude each other.
    const excludedOffers = offer.type === "otherParent" ? offers.filter(({ type }) => type === offer.type) : [];
    setChoicesByKey({
      ...choicesByKey,
      ...Object.fromEntries(excludedOffers.map((excluded) => [getOfferKey(excluded), false])),
      [getOfferKey(offer)]: !acceptedOffers.includes(offer),
    });
  }

  async function saveRelative(newPerson?: FamilyMember): Promise<void> {
    const links = listNewLinks(newRelative, acceptedOffers);
    const problem = validateLinks(family, links);
    if (problem) {
      throw new UserFacingError(problem);
    }
    const people = newPerson ? [newPerson] : [];
    const relations = links.map(({ from, to, ...link }) => ({
      ...link,
      id: createId(),
      fromPersonId: from.id,
      toPersonId: to.id,
    }));
    await database.commit({ save: { people, relations } });
    showSnackbar(`${formatPersonName(newPerson ?? relative)} added as a ${role}`);
  }

  const hasNature = role === "parent" || role === "child";
  return { hasNature, nature, offers, acceptedOffers, setNature, toggleOffer, saveRelative };
}
