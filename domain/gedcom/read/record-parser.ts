import { assertWithinLimit, MAX_RECORD_LINES } from "../limits";
import type { GedcomNode } from "./node";

/** Captures the level, xref and tag. */
const LINE_PREFIX_PATTERN = /^\s*(\d\d?)\s+(?:(@[^@]+@)\s+)?([A-Z][A-Z\d_]+|_\S+)(?!\S)/;
/** Most lines start with one of a few prefixes of this length, so each is parsed once and cached. */
const CACHE_KEY_LENGTH = "1 NAME ".length;
const FREE_TEXT_TAGS = new Set(["NOTE", "SNOTE", "TEXT", "PAGE", "PUBL", "TITL", "AUTH", "ADDR"]);

/** Most nodes are leaves. Sharing one empty list saves an allocation per line. */
const NO_CHILDREN: GedcomNode[] = [];

function createEmptyNode(): GedcomNode {
  return { tag: "", xref: undefined, value: "", children: NO_CHILDREN };
}

function appendChild(parent: GedcomNode, child: GedcomNode): void {
  if (parent.children === NO_CHILDREN) {
    parent.children = [child];
  } else {
    parent.children.push(child);
  }
}

interface LinePrefix {
  readonly level: number;
  readonly xref: string | undefined;
  readonly tag: string;
  readonly valueOffset: number;
}

interface RecordParserHandlers {
  onRecord(record: GedcomNode): void;
  onMalformedLine(): void;
}

interface RecordParser {
  /** `text` may end in the middle of a line. */
  write(text: string): void;
  end(): void;
}

/** A streaming parser that holds one level-0 record at a time. */
export function createRecordParser({ onRecord, onMalformedLine }: RecordParserHandlers): RecordParser {
  /** The latest node of each level. Entries past `openLevel` are stale. An empty record precedes the first line. */
  const openNodes: GedcomNode[] = [createEmptyNode()];
  const prefixCache = new Map<string, LinePrefix>();
  let openLevel = 0;
  let recordLineCount = 0;
  let incompleteLine = "";

  function addMalformedLine(line: string): void {
    const node = openNodes[openLevel];
    // MyHeritage and Family Tree Maker write the line breaks of a note without `CONT`.
    if (FREE_TEXT_TAGS.has(node.tag)) {
      node.value += `\n${line}`;
    } else if (node.tag !== "TRLR") {
      onMalformedLine();
      // Deeper lines may belong to the malformed one, so a detached node receives them instead of the previous fact.
      openNodes[1] = createEmptyNode();
      openLevel = 1;
    }
  }

  function startRecord(record: GedcomNode): void {
    onRecord(openNodes[0]);
    openNodes[0] = record;
    openLevel = 0;
    recordLineCount = 0;
  }

  function parsePrefix(line: string): LinePrefix | undefined {
    const match = LINE_PREFIX_PATTERN.exec(line);
    if (!match) {
      return undefined;
    }
    const prefix = { level: Number(match[1]), xref: match[2], tag: match[3], valueOffset: match[0].length + 1 };
    if (prefix.valueOffset <= CACHE_KEY_LENGTH) {
      prefixCache.set(line.slice(0, CACHE_KEY_LENGTH), prefix);
    }
    return prefix;
  }

  function parseLines(text: string): void {
    const lines = text.replaceAll("\r\n", "\n").replaceAll("\r", "\n").split("\n");
    for (let lineIndex = 0; lineIndex < lines.length; lineIndex++) {
      const line = lines[lineIndex];
      const prefix = prefixCache.get(line.slice(0, CACHE_KEY_LENGTH)) ?? parsePrefix(line);
      if (prefix === undefined) {
        if (line.trim() !== "") {
          addMalformedLine(line);
        }
        continue;
      }
      const { level, xref, tag } = prefix;
      const value = line.slice(prefix.valueOffset);
      if (level === 0) {
        startRecord({ tag, xref, value, children: NO_CHILDREN });
        continue;
      }
      const parentLevel = level > openLevel ? openLevel : level - 1;
      const parent = openNodes[parentLevel];
      if (tag === "CONC") {
        parent.value += value;
      } else if (tag === "CONT") {
        parent.value += `\n${value}`;
      } else {
        const node = { tag, xref, value, children: NO_CHILDREN };
        appendChild(parent, node);
        openLevel = parentLevel + 1;
        openNodes[openLevel] = node;
        recordLineCount++;
      }
    }
    assertWithinLimit(recordLineCount, MAX_RECORD_LINES, "lines in one record");
  }

  return {
    write(text) {
      const completeLength = text.lastIndexOf("\n") + 1 || text.lastIndexOf("\r") + 1;
      if (completeLength > 0) {
        parseLines(incompleteLine + text.slice(0, completeLength));
        incompleteLine = "";
      }
      incompleteLine += text.slice(completeLength);
    },
    end() {
      parseLines(incompleteLine);
      onRecord(openNodes[0]);
    },
  };
}
