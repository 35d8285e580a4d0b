import { type ReactElement, useState } from "react";
import { View } from "react-native";
import { AppText, Chip, Icon, PressTarget, RowGroupCell, Sheet, VirtualList } from "@/components/ui";
import { type ListSection, listSections, type PersonListItem } from "@/domain/person-list";
import { useProgressiveData } from "@/hooks/use-progressive-data";
import { useScrollReset } from "@/hooks/use-scroll-reset";
import { useTabBarInset } from "@/hooks/use-tab-bar-inset";
import { PeopleListRow } from "./people-list-row";
import { SectionRail } from "./section-rail";

const MIN_INDEXED_ROW_COUNT = 12;
const HEADING_CLASSES = "min-h-11 min-w-11 flex-row items-end gap-0.5 self-start px-1 pb-2";

function SectionHeading({ title, onPress }: { title: string; onPress?: () => void }): ReactElement {
  const text = (
    <AppText variant="footnote" color="muted" className="font-semibold">
      {title}
    </AppText>
  );
  return onPress ? (
    <PressTarget aria-label={`${title}, jump to another section`} className={HEADING_CLASSES} onPress={onPress}>
      {text}
      <Icon name="chevronDown" size={16} color="muted" />
    </PressTarget>
  ) : (
    <View accessible role="heading" aria-level={2} className={HEADING_CLASSES}>
      {text}
    </View>
  );
}

interface PeopleListProps {
  items: readonly PersonListItem[];
  /** The list scrolls to its top when this changes. */
  contentKey: string;
  allowsJumping: boolean;
  header: ReactElement | null;
  emptyView: ReactElement;
}

export function PeopleList({ items, contentKey, allowsJumping, header, emptyView }: PeopleListProps): ReactElement {
  const listRef = useScrollReset<PersonListItem>(contentKey);
  const data = useProgressiveData(items, contentKey);
  const tabBarInset = useTabBarInset();
  const [isJumpSheetOpen, setIsJumpSheetOpen] = useState(false);
  const sections = allowsJumping && items.length >= MIN_INDEXED_ROW_COUNT ? listSections(items) : [];
  const hasIndex = sections.length > 1;

  function jumpToSection({ firstIndex }: ListSection): void {
    setIsJumpSheetOpen(false);
    void listRef.current?.scrollToIndex({ index: firstIndex, animated: false });
  }

  return (
    <View className="flex-1 flex-row">
      <VirtualList
        ref={listRef}
        data={data}
        keyExtractor={({ person, detail = "" }) => person.id + detail}
        showsVerticalScrollIndicator={!hasIndex}
        contentContainerStyle={{ paddingLeft: 16, paddingRight: hasIndex ? 0 : 16, paddingBottom: tabBarInset }}
        ListHeaderComponent={header}
        ListEmptyComponent={emptyView}
        renderItem={({ item: { person, section, detail }, index }) => {
          const isFirst = index === 0 || items[index - 1]?.section !== section;
          const isLast = index === items.length - 1 || items[index + 1]?.section !== section;
          return (
            <>
              {isFirst && section ? (
                <SectionHeading title={section} onPress={hasIndex ? () => setIsJumpSheetOpen(true) : undefined} />
              ) : null}
              <RowGroupCell isFirst={isFirst} isLast={isLast}>
                <PeopleListRow person={person} detail={detail} />
              </RowGroupCell>
            </>
          );
        }}
      />
      {hasIndex && <SectionRail sections={sections} bottomInset={tabBarInset} onJump={jumpToSection} />}
      {isJumpSheetOpen && (
        <Sheet title="Jump to" onClose={() => setIsJumpSheetOpen(false)}>
          <View className="flex-row flex-wrap gap-2">
            {sections.map((section) => (
              <Chip key={section.firstIndex} label={section.title} onPress={() => jumpToSection(section)} />
            ))}
          </View>
        </Sheet>
      )}
    </View>
  );
}
