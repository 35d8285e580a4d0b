import type { ReactElement } from "react";
import { useWatch } from "react-hook-form";
import { Notice } from "@/components/ui";
import { createLifeDateFields, formatLifespan, type LifeDate, parseLifeDate } from "@/domain/life-date";
import { findLikelyDuplicates } from "@/domain/person-duplicates";
import { formatPersonName } from "@/domain/person-name";
import type { Person } from "@/domain/records";
import { joinDetails } from "@/domain/text";
import { usePeopleDirectory } from "@/hooks/use-people-directory";
import type { PersonFormControl } from "@/hooks/use-person-form";

const MAX_NOTICES = 2;

function parseValidDate(text: string): LifeDate | undefined {
  const result = parseLifeDate(text);
  return result.status === "valid" ? result.value : undefined;
}

interface DuplicateNoticeProps {
  control: PersonFormControl;
  /** The id of the person in the form, who is not a duplicate of themselves. */
  personId: string;
  actionLabel: string;
  onSelect: (duplicate: Person) => unknown;
}

/** Points out recorded people who match what is being typed. */
export function DuplicateNotice({ control, personId, actionLabel, onSelect }: DuplicateNoticeProps): ReactElement[] {
  const directory = usePeopleDirectory();
  const [givenName, familyName, birthName, birth, death] = useWatch({
    control,
    name: ["givenName", "familyName", "birthName", "birth", "death"],
  });
  const dates = createLifeDateFields(parseValidDate(birth), parseValidDate(death));
  const duplicates = findLikelyDuplicates(
    { id: personId, givenName, familyName, birthName, ...dates },
    directory.search,
  );
  return duplicates
    .slice(0, MAX_NOTICES)
    .map((duplicate) => (
      <Notice
        key={duplicate.id}
        tone="warning"
        icon="people"
        title="This person may already be recorded"
        message={joinDetails(formatPersonName(duplicate), formatLifespan(duplicate), duplicate.birthPlace)}
        action={{ label: actionLabel, onPress: () => onSelect(duplicate) }}
      />
    ));
}
