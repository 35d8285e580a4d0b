import type { ReactElement } from "react";
import { PhotoImage } from "@/components/photo/photo-image";
import { ListRow, type ListRowProps } from "@/components/ui";
import { joinDetails } from "@/domain/text";
import type { GraveSummary } from "@/store/grave-summary";

interface GraveRowProps extends Omit<ListRowProps, "title"> {
  summary: GraveSummary;
}

/** The subtitle defaults to the lifespan, the cemetery and the plot note. */
export function GraveRow({
  summary: { grave, title, lifespan, cemetery, photos },
  ...rowProps
}: GraveRowProps): ReactElement {
  return (
    <ListRow
      title={title}
      subtitle={joinDetails(lifespan, cemetery?.name, grave.plotNote)}
      leading={<PhotoImage photoId={photos[0]?.id} className="size-14 rounded-lg" />}
      {...rowProps}
    />
  );
}
