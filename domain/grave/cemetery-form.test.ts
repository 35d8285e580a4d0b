import { expect, test } from "vitest";
import { radiusTextSchema } from "./cemetery-form";

test.each(["1200", "1,200 m", "1.200", " 1 200M"])("reads the radius %j as 1,200 m", (text) => {
  expect(radiusTextSchema.parse(text)).toBe(1200);
});

test.each(["", "9", "2001", "12.5", "1 km"])("refuses the radius %j", (text) => {
  expect(radiusTextSchema.safeParse(text).error.issues[0].message).toContain("whole number of metres");
});
