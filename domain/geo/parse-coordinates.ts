import type { Coordinates } from "./geometry";

export type CoordinatesResult = { position: Coordinates } | { error: string };

const MAX_INPUT_LENGTH = 2000;
const FORMAT_ERROR = "Enter a latitude and a longitude, such as 48.8614, 2.3933 or 48°51′41″N 2°23′36″E.";
const DECIMAL = String.raw`(-?\d+\.\d+)`;
/** A place's own position is matched before the `@` pair, which is only the center of the view. */
const LINK_PATTERNS = [
  new RegExp(`!3d${DECIMAL}!4d${DECIMAL}`),
  new RegExp(`mlat=${DECIMAL}&mlon=${DECIMAL}`),
  new RegExp(`[?&](?:q|query|coordinate|destination)=${DECIMAL}(?:,|%2C)(?:\\+|%20)?${DECIMAL}`, "i"),
  new RegExp(`(?:[@/]|geo:|ll=)${DECIMAL}(?:[,/]|%2C)\\+?${DECIMAL}`, "i"),
];

interface Angle {
  degrees: number;
  hemisphere: string | undefined;
}

function normalizeNotation(text: string): string {
  const normalized = text
    .replace(/[º˚]/g, "°")
    .replace(/[′″‘’“”´`"]/g, "'")
    .normalize("NFKC")
    .toUpperCase()
    .replace(/[−–—]/g, "-")
    .replace(/\b(NORTH|SOUTH|EAST|WEST)\b/g, (word) => word[0])
    .replace(/^[\s([]*LAT(?:ITUDE)?\b[\s:=]*(.*)\b(?:LONGITUDE|LONG?|LNG)\b[\s:=]*/s, "$1; ")
    .replace(/[()[\]\p{Cf}]/gu, " ")
    .trim()
    .replace(/\.$/, "");
  // A comma is a decimal separator only in text without decimal points that has another separator between its numbers.
  const hasDecimalCommas = !normalized.includes(".") && !/^[-+]?\d+,[-+]?\d+$/.test(normalized);
  return hasDecimalCommas ? normalized.replace(/(\d+),(\d+)/g, "$1.$2") : normalized;
}

/** Splits by hemisphere letters, then by a separator, then by degree signs, and last into equal halves. */
function splitAngles(text: string): string[] {
  if (text.match(/[NSEW]/g)?.length === 2) {
    return text.match(/^[NSEW]/.test(text) ? /[NSEW][^NSEW]*/g : /[^NSEW]+[NSEW]?/g) ?? [];
  }
  if (/[,;/]/.test(text)) {
    return text.split(/[,;/][\s,;]*/);
  }
  const fields = text.match(/[^\s°']+[\s°']*(?:[NSEW]\b)?/g) ?? [];
  const secondDegreesIndex = fields.findIndex((field, index) => index > 0 && field.includes("°"));
  const splitIndex = secondDegreesIndex === -1 ? fields.length / 2 : secondDegreesIndex;
  const isSingleAngle = secondDegreesIndex === -1 && /[°'NSEW]/.test(text);
  return Number.isInteger(splitIndex) && !isSingleAngle
    ? [fields.slice(0, splitIndex).join(" "), fields.slice(splitIndex).join(" ")]
    : [];
}

function parseAngle(text: string): Angle | null {
  const hemisphere = text.match(/[NSEW]/)?.[0];
  const numbers = text
    .replace(/[NSEW]/, " ")
    .replace(/[\s°':,;/]+/g, " ")
    .trim();
  // Only the last of degrees, minutes and seconds may have a fraction.
  if (!/^[-+]?(\d+ ){0,2}\d+(\.\d+)?$/.test(numbers)) {
    return null;
  }
  const [degrees, minutes = 0, seconds = 0] = numbers.split(" ").map((field) => Math.abs(Number(field)));
  const hasMinusSign = numbers.startsWith("-");
  if (minutes >= 60 || seconds >= 60 || (hasMinusSign && (hemisphere === "N" || hemisphere === "E"))) {
    return null;
  }
  const sign = hasMinusSign || hemisphere === "S" || hemisphere === "W" ? -1 : 1;
  return { degrees: sign * (degrees + minutes / 60 + seconds / 3600), hemisphere };
}

function parseAnglePair(text: string): Coordinates | null {
  const normalized = normalizeNotation(text);
  const [first, second, ...extraAngles] = splitAngles(normalized).map(parseAngle);
  // "48,86" and "48,86,2" can each be read in more than one way.
  if (!first || !second || extraAngles.length > 0 || /^[-+]?\d+(,\d+){1,2}$/.test(text.trim())) {
    return null;
  }
  const isLongitude = ({ hemisphere }: Angle): boolean => hemisphere === "E" || hemisphere === "W";
  const isLatitude = ({ hemisphere }: Angle): boolean => hemisphere === "N" || hemisphere === "S";
  const [latitude, longitude] = isLongitude(first) || isLatitude(second) ? [second, first] : [first, second];
  return isLongitude(latitude) || isLatitude(longitude) ? null : { lat: latitude.degrees, lng: longitude.degrees };
}

function parseMapLink(link: string): Coordinates | null {
  const match = LINK_PATTERNS.map((pattern) => link.match(pattern)).find(Boolean);
  return match ? { lat: Number(match[1]), lng: Number(match[2]) } : null;
}

/** Accepts decimal degrees, degrees with minutes and seconds, hemisphere letters, decimal commas and map links. */
export function parseCoordinates(text: string): CoordinatesResult {
  if (text.length > MAX_INPUT_LENGTH) {
    return { error: FORMAT_ERROR };
  }
  const isLink = /\b(https?|geo):/i.test(text);
  const position = isLink ? parseMapLink(text) : parseAnglePair(text);
  if (!position) {
    return { error: isLink ? "This link holds no coordinates. Open it and copy the two numbers." : FORMAT_ERROR };
  }
  if (Math.abs(position.lat) > 90) {
    return { error: "The latitude comes first and must be between 90° south and 90° north." };
  }
  if (Math.abs(position.lng) > 180) {
    return { error: "The longitude must be between 180° west and 180° east." };
  }
  if (position.lat === 0 && position.lng === 0) {
    return { error: "0, 0 is in the open ocean. It usually means that the position is missing." };
  }
  return { position };
}
