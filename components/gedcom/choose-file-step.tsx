import type { ReactElement } from "react";
import { AppText, Button, ListRow, RowGroup, ScrollScreen, StatusView } from "@/components/ui";
import { MAX_GEDCOM_MEGABYTES, MAX_GEDCOM_PEOPLE } from "@/domain/gedcom";
import { formatInteger } from "@/domain/text";

interface ChooseFileStepProps {
  refusalMessage: string | null;
  onChooseFile: () => Promise<void>;
}

export function ChooseFileStep({ refusalMessage, onChooseFile }: ChooseFileStepProps): ReactElement {
  const buttonLabel = refusalMessage ? "Choose another file" : "Choose a file";
  return (
    <ScrollScreen
      title="Import a family tree"
      footer={<Button label={buttonLabel} icon="importFile" onPress={onChooseFile} />}
    >
      {refusalMessage ? (
        <StatusView icon="warning" title="This file cannot be imported" message={refusalMessage} />
      ) : (
        <>
          <StatusView
            icon="tree"
            title="Bring in the tree you have"
            message="From Ancestry, MyHeritage, RootsMagic, Gramps or any program that exports GEDCOM."
          />
          <RowGroup>
            <ListRow icon="exportFile" title="Export it as GEDCOM" subtitle="Save the .ged file to this phone." />
            <ListRow icon="list" title="See what it holds" subtitle="Nothing is saved until you confirm." />
            <ListRow icon="pin" title="Find their graves" subtitle="Burial places come along, ready to pin." />
          </RowGroup>
          <AppText variant="footnote" color="muted" className="text-center">
            {`Up to ${formatInteger(MAX_GEDCOM_PEOPLE)} people and ${MAX_GEDCOM_MEGABYTES} MB`}
          </AppText>
        </>
      )}
    </ScrollScreen>
  );
}
