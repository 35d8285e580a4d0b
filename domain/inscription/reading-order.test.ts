import { expect, test } from "vitest";
import { orderLinesForReading } from "./reading-order";

function buildLine(text, left, top, width = 200, height = 40) {
  return { text, left, top, width, height };
}

test("orders lines from top to bottom", () => {
  const lines = [buildLine("1931-2004", 0, 100), buildLine("ANA REYES", 0, 0)];
  expect(orderLinesForReading(lines)).toEqual(["ANA REYES", "1931-2004"]);
});

test("keeps tilted lines apart although their boxes overlap", () => {
  const lines = [buildLine("ANA REYES", 0, 0, 400, 150), buildLine("1931-2004", 20, 50, 360, 140)];
  expect(orderLinesForReading(lines)).toEqual(["ANA REYES", "1931-2004"]);
});

test("reads a double stone one column at a time", () => {
  const lines = [
    buildLine("REYES", 200, 0),
    buildLine("LUIS", 0, 104),
    buildLine("ANA", 400, 100),
    buildLine("1928-1997", 0, 204),
    buildLine("1931-2004", 400, 200),
    buildLine("TOGETHER", 200, 300),
  ];
  expect(orderLinesForReading(lines)).toEqual(["REYES", "LUIS", "1928-1997", "ANA", "1931-2004", "TOGETHER"]);
});

test("reads a column of names beside a column of years row by row", () => {
  const lines = [
    buildLine("LUIS", 0, 0),
    buildLine("ANA", 0, 100),
    buildLine("1928-1997", 400, 0),
    buildLine("1931-2004", 400, 100),
  ];
  expect(orderLinesForReading(lines)).toEqual(["LUIS 1928-1997", "ANA 1931-2004"]);
});
