import { partition, sortBy, takeWhile } from "es-toolkit";

/** A recognized line and its bounding box, in pixels. */
interface PositionedLine {
  text: string;
  left: number;
  top: number;
  width: number;
  height: number;
}

type Row = PositionedLine[];

function getCenterY({ top, height }: PositionedLine): number {
  return top + height / 2;
}

function isBeside(line: PositionedLine, other: PositionedLine): boolean {
  const overlapsHorizontally = line.left < other.left + other.width && other.left < line.left + line.width;
  return !overlapsHorizontally && getCenterY(line) < other.top + other.height;
}

function groupRows(lines: readonly PositionedLine[]): Row[] {
  const rows: Row[] = [];
  for (const line of sortBy(lines, [getCenterY])) {
    const row = rows.at(-1);
    if (row?.every((other) => isBeside(line, other))) {
      row.push(line);
    } else {
      rows.push([line]);
    }
  }
  return rows.map((row) => sortBy(row, ["left"]));
}

function hasWordAndYear(lines: readonly PositionedLine[]): boolean {
  return [/\p{L}{2}/u, /\d{4}/].every((pattern) => lines.some(({ text }) => pattern.test(text)));
}

/** Returns the two columns that start at the first row, when each is an inscription of its own. */
function findColumns(rows: readonly Row[]): PositionedLine[][] | undefined {
  const [first, second] = rows[0];
  if (!second) {
    return undefined;
  }
  const gutterX = (first.left + first.width + second.left) / 2;
  const dividedRows = takeWhile(rows, (row) =>
    row.every(({ left, width }) => left > gutterX || left + width < gutterX),
  );
  const columns = partition(dividedRows.flat(), ({ left }) => left < gutterX);
  return columns.every(hasWordAndYear) ? columns : undefined;
}

/** Orders lines from top to bottom, except that people carved side by side are read one column at a time. */
export function orderLinesForReading(lines: readonly PositionedLine[]): string[] {
  const texts: string[] = [];
  let rows = groupRows(lines);
  while (rows.length > 0) {
    const columns = findColumns(rows);
    texts.push(...(columns?.flatMap(orderLinesForReading) ?? [rows[0].map(({ text }) => text).join(" ")]));
    const consumedLines = new Set(columns?.flat() ?? rows[0]);
    rows = rows.filter((row) => !consumedLines.has(row[0]));
  }
  return texts;
}
