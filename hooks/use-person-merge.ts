import { useState } from "react";
import { formatCoordinates } from "@/domain/geo";
import {
  createMergeTransaction,
  listMergeConflicts,
  type MergeConflict,
  mergePersonFields,
  type MergeSide,
  validateMerge,
} from "@/domain/person-merge";
import { formatPersonName } from "@/domain/person-name";
import type { Person } from "@/domain/records";
import { joinDetails } from "@/domain/text";
import { useFamily } from "./use-family";
import { useSelfPerson } from "./use-kinship";
import { useTable } from "./use-records";
import { useUndoableCommit } from "./use-undoable-commit";

interface PersonMerge {
  /** Why the merge is refused. */
  problem: string | null;
  conflicts: MergeConflict[];
  chooseSide(label: string, side: MergeSide): void;
  commitMerge(): Promise<void>;
}

export function usePersonMerge(survivor: Person, duplicate: Person): PersonMerge {
  const graves = useTable("graves");
  const cemeteries = useTable("cemeteries");
  const relations = useTable("relations");
  const selfPersonId = useSelfPerson()?.id;
  const problem = validateMerge(useFamily(), survivor.id, duplicate.id);
  const commitWithUndo = useUndoableCommit();
  const [sidesByLabel, setSidesByLabel] = useState<Record<string, MergeSide>>({});

  function describeGrave(graveId: string | undefined): string | undefined {
    const grave = graves.get(graveId);
    return grave && joinDetails(cemeteries.get(grave.cemeteryId)?.name, grave.plotNote, formatCoordinates(grave));
  }
  const pair = { survivor, duplicate, describeGrave };
  const conflicts = listMergeConflicts(pair).map((conflict) => ({
    ...conflict,
    chosenSide: sidesByLabel[conflict.label] ?? conflict.chosenSide,
  }));

  async function commitMerge(): Promise<void> {
    const person = mergePersonFields(pair, conflicts);
    const records = { getGrave: graves.get, listRelations: relations.listReferencing, selfPersonId };
    await commitWithUndo(createMergeTransaction(pair, person, records), `Merged into ${formatPersonName(person)}`);
  }

  return {
    problem,
    conflicts,
    chooseSide: (label, side) => setSidesByLabel({ ...sidesByLabel, [label]: side }),
    commitMerge,
  };
}
