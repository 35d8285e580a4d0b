import type { ReactElement } from "react";
import { AppText, ListRow, type ListRowProps } from "@/components/ui";
import { formatLifespan } from "@/domain/life-date";
import { formatBirthName, formatPersonName } from "@/domain/person-name";
import type { Draft, Person } from "@/domain/records";
import { joinDetails } from "@/domain/text";
import { useKinshipLabel } from "@/hooks/use-kinship";
import { PersonAvatar } from "./person-avatar";

interface PersonRowProps extends Omit<ListRowProps, "title"> {
  person: Draft<Person>;
}

/** The subtitle defaults to the years and the kinship: "1931–2004 · Your grandmother". */
export function PersonRow({ person, ...rowProps }: PersonRowProps): ReactElement {
  const kinshipLabel = useKinshipLabel(person.id);
  const birthName = formatBirthName(person);
  return (
    <ListRow
      title={
        <>
          {formatPersonName(person)}
          {birthName ? <AppText color="muted" className="font-normal">{` ${birthName}`}</AppText> : null}
        </>
      }
      subtitle={joinDetails(formatLifespan(person), kinshipLabel)}
      leading={<PersonAvatar person={person} />}
      {...rowProps}
    />
  );
}
