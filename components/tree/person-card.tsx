import { compact, upperFirst } from "es-toolkit";
import type { ReactElement } from "react";
import { View } from "react-native";
import { AppText, Icon, PressTarget } from "@/components/ui";
import { countBranch, type TreeCard } from "@/domain/family/tree-layout";
import { formatLifespan } from "@/domain/life-date";
import { formatBirthName, formatPersonName, type PersonName } from "@/domain/person-name";
import { useFamily } from "@/hooks/use-family";
import { useKinship, useKinshipLabel } from "@/hooks/use-kinship";
import { useTable } from "@/hooks/use-records";
import { mergeClassNames } from "@/utils/class-names";
import { CardText } from "./card-text";
import { describeBranchCount, describeCardRole, formatBranchCount, formatCardNote } from "./card-wording";

/** The padding around a card that holds its badges, because Android delivers no touch outside a view's bounds. */
export const CARD_PADDING = { x: 6, y: 22 };

const NAME_CLASSES = "text-center text-[0.875rem] leading-[1.0625rem] font-semibold";
const ACCESSIBILITY_ACTIONS = [{ name: "longpress", label: "Open person" }];

function BranchBadge({ count, className }: { count: number; className: string }): ReactElement {
  return (
    <View
      className={mergeClassNames("absolute h-[19px] justify-center self-center rounded-full bg-fill px-2", className)}
    >
      <AppText variant="caption" maxFontSizeMultiplier={1.3} className="font-semibold">
        {formatBranchCount(count)}
      </AppText>
    </View>
  );
}

/** The family name has its own line, so long given names cannot push it out. */
function CardName({ givenName, familyName, lineCount }: PersonName & { lineCount: number }): ReactElement {
  return givenName && familyName ? (
    <>
      <CardText numberOfLines={lineCount - 1} className={NAME_CLASSES}>
        {givenName}
      </CardText>
      <CardText className={NAME_CLASSES}>{familyName}</CardText>
    </>
  ) : (
    <CardText numberOfLines={lineCount} className={NAME_CLASSES}>
      {formatPersonName({ givenName, familyName })}
    </CardText>
  );
}

interface PersonCardProps {
  card: TreeCard;
  /** Everyone in the layout. */
  shownIds: ReadonlySet<string>;
  onPress: (card: TreeCard) => void;
  onLongPress: (card: TreeCard) => void;
}

export function PersonCard({ card, shownIds, onPress, onLongPress }: PersonCardProps): ReactElement | null {
  const family = useFamily();
  const person = family.getPerson(card.personId);
  const hasGrave = useTable("graves").get(person?.graveId) !== undefined;
  const kinship = useKinship()(card.personId);
  const kinshipLabel = useKinshipLabel(card.personId);
  if (!person) {
    return null;
  }
  const isFocus = card.role === "focus";
  const lifespan = formatLifespan(person);
  const note = formatCardNote(card);
  const caption = note ?? (kinshipLabel ? upperFirst(kinship ?? kinshipLabel) : formatBirthName(person));
  const ancestorCount = countBranch(family, card.hiddenParentIds, "parents", shownIds);
  const descendantCount = countBranch(family, card.hiddenChildIds, "children", shownIds);
  const labelParts = compact([
    formatPersonName(person),
    lifespan,
    describeCardRole(family, card),
    kinshipLabel,
    card.isRepeat && "shown again",
    hasGrave && "has a grave",
    ancestorCount > 0 && describeBranchCount(ancestorCount, "ancestor"),
    descendantCount > 0 && describeBranchCount(descendantCount, "descendant"),
  ]);

  return (
    <PressTarget
      aria-label={labelParts.join(", ")}
      accessibilityHint={isFocus ? "Opens this person" : "Centres the tree on this person"}
      accessibilityActions={ACCESSIBILITY_ACTIONS}
      className="flex-1"
      style={{ paddingHorizontal: CARD_PADDING.x, paddingVertical: CARD_PADDING.y }}
      onAccessibilityAction={() => onLongPress(card)}
      onPress={() => onPress(card)}
      onLongPress={() => onLongPress(card)}
    >
      <View
        className={mergeClassNames(
          "flex-1 justify-center rounded-xl border border-border bg-card px-1",
          isFocus && "border-2 border-accent bg-accent-soft px-[3px]",
          card.isRepeat && "bg-background",
        )}
      >
        <CardName givenName={person.givenName} familyName={person.familyName} lineCount={caption ? 2 : 3} />
        {lifespan ? (
          <CardText color="muted" className="text-center text-[0.75rem] leading-[0.9375rem]">
            {lifespan}
          </CardText>
        ) : null}
        {caption ? (
          <CardText
            variant="caption"
            color={kinshipLabel && !note ? "accent" : "muted"}
            numberOfLines={2}
            className="text-center leading-[0.8125rem]"
          >
            {caption}
          </CardText>
        ) : null}
      </View>
      {ancestorCount > 0 && <BranchBadge count={ancestorCount} className="top-0" />}
      {descendantCount > 0 && <BranchBadge count={descendantCount} className="bottom-0" />}
      {hasGrave && (
        <View className="absolute top-3.5 right-0 size-5.5 items-center justify-center rounded-full bg-accent">
          <Icon name="pin" size={14} color="on-accent" />
        </View>
      )}
    </PressTarget>
  );
}
