import { compact } from "es-toolkit";
import { formatCount, formatList } from "@/domain/text";

/** Returns "3 changes and 1 photo", or an empty string when nothing is waiting. */
export function formatBacklog({ changeCount, photoCount }: { changeCount: number; photoCount: number }): string {
  return formatList(
    compact([
      changeCount > 0 && formatCount(changeCount, "change"),
      photoCount > 0 && formatCount(photoCount, "photo"),
    ]),
  );
}
