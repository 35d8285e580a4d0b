import { useMemo } from "react";
import { createFamily, type Family } from "@/domain/family";
import { useTable } from "./use-records";

export function useFamily(): Family {
  const people = useTable("people");
  const relations = useTable("relations");
  return useMemo(
    () => createFamily({ getPerson: (id) => people.get(id), listRelations: (id) => relations.listReferencing(id) }),
    [people, relations],
  );
}
