import type { LifeDate } from "../../life-date";
import { sanitizeText } from "../../records";
import { SYSTEM_ID } from "../conventions";
import type { GedcomWarning, GedcomWarningKind } from "../types";
import { decodeAnsel } from "./ansel";
import { parseGedcomDate } from "./dates";
import { findChild, type GedcomNode, getChildValue } from "./node";

/** Matches anything but printable ASCII without "@". Most values have no match and need no conversion. */
const SPECIAL_CHARACTER = /[^ -?A-~]/;

/** The text conventions of one file, and the warnings collected while it is read. */
export class ReadContext {
  /** Candlewalk's own values are read verbatim, so that an export reads back unchanged. */
  isOwnExport = false;
  /** GEDCOM 5.5 doubles every "@". GEDCOM 7 doubles only one that starts a line. */
  private escapedAtSign = /@@/g;
  private readonly dateCache = new Map<string, LifeDate | null>();
  private readonly warningCounts = new Map<GedcomWarningKind, number>();

  constructor(private readonly isAnsel: boolean) {}

  applyHeader(header: GedcomNode): void {
    this.isOwnExport = getChildValue(header, "SOUR") === SYSTEM_ID;
    if (getChildValue(findChild(header, "GEDC"), "VERS").startsWith("7")) {
      this.escapedAtSign = /^@@/gm;
    }
  }

  /** Returns the node's value as storable text, or an empty string when there is no node. */
  readText(node: GedcomNode | undefined): string {
    if (node === undefined) {
      return "";
    }
    if (!SPECIAL_CHARACTER.test(node.value)) {
      return node.value.trim();
    }
    const text = this.isAnsel ? decodeAnsel(node.value) : node.value;
    if (!this.isOwnExport && text.includes("\ufffd")) {
      this.addWarning("undecodableCharacter");
    }
    return sanitizeText(text.replace(this.escapedAtSign, "@"));
  }

  /** Like `readText`, for a name, date or place: whitespace is collapsed and accents are composed. */
  readLine(node: GedcomNode | undefined): string {
    if (node === undefined || this.isOwnExport) {
      return this.readText(node);
    }
    const value = node.value.trim();
    if (SPECIAL_CHARACTER.test(value)) {
      return this.readText(node).replace(/\s+/g, " ").normalize("NFC");
    }
    return value.includes("  ") ? value.replace(/ {2,}/g, " ") : value;
  }

  /** Returns `null` when a `LifeDate` cannot hold the value. Cached, because the same years and dates recur. */
  readDate(node: GedcomNode): LifeDate | null {
    let date = this.dateCache.get(node.value);
    if (date === undefined) {
      date = parseGedcomDate(this.isAnsel ? decodeAnsel(node.value) : node.value);
      this.dateCache.set(node.value, date);
    }
    return date;
  }

  addWarning(kind: GedcomWarningKind, count = 1): void {
    this.warningCounts.set(kind, (this.warningCounts.get(kind) ?? 0) + count);
  }

  listWarnings(): GedcomWarning[] {
    return Array.from(this.warningCounts, ([kind, count]) => ({ kind, count }));
  }
}
