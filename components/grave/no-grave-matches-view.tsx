import type { ReactElement } from "react";
import { StatusView } from "@/components/ui";

export function NoGraveMatchesView(): ReactElement {
  return <StatusView icon="search" title="No grave matches" message="Try fewer letters or another name." />;
}
