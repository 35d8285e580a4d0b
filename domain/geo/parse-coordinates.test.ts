import { expect, test } from "vitest";
import { parseCoordinates } from "./parse-coordinates";

test.each([
  ["48.8614, 2.3933", 48.8614, 2.3933],
  ["48.8614,2.3933", 48.8614, 2.3933],
  ["48.8614\t2.3933\r\n", 48.8614, 2.3933],
  ["(48.8614; 2.3933)", 48.8614, 2.3933],
  ["48,8614 2,3933", 48.8614, 2.3933],
  ["48,8614, 2,3933", 48.8614, 2.3933],
  ["48,8614,2,3933", 48.8614, 2.3933],
  ["29.9399, −97.7057", 29.9399, -97.7057],
  ["29.9399° N, 97.7057° W", 29.9399, -97.7057],
  ["48°51'41\"N 2°23'36\"E", 48.86139, 2.39333],
  ["48°51′41,0″N 2°23′36,0″E", 48.86139, 2.39333],
  ["48º 51’ 41” 2º 23’ 36”", 48.86139, 2.39333],
  ["N 48° 51.683 E 002° 23.600", 48.86138, 2.39333],
  ["33 52 s 151 12 e", -33.86667, 151.2],
  ["97.7057 West 29.9399 North", 29.9399, -97.7057],
  ["51 30, -0 30", 51.5, -0.5],
  ["Latitude: 48.8614, Longitude: 2.3933", 48.8614, 2.3933],
  ["geo:48.8614,2.3933", 48.8614, 2.3933],
  ["https://maps.example/place/@48.1,2.1,17z/data=!3d48.8614!4d2.3933", 48.8614, 2.3933],
])("parses %j", (text, expectedLat, expectedLng) => {
  expect(parseCoordinates(text)).toEqual({
    position: { lat: expect.closeTo(expectedLat, 4), lng: expect.closeTo(expectedLng, 4) },
  });
});

test.each([
  ["", "Enter a latitude"],
  ["48.8614", "Enter a latitude"],
  ["48,86", "Enter a latitude"],
  ["48°51'N", "Enter a latitude"],
  ["48 51 N", "Enter a latitude"],
  ["48°71'N 2°23'E", "Enter a latitude"],
  ["48.8 N 2.3 S", "Enter a latitude"],
  ["Oak Hill", "Enter a latitude"],
  ["151.2, -33.8", "latitude comes first"],
  ["48.8, 200.1", "longitude must be"],
  ["0.0, 0.0", "open ocean"],
  ["https://maps.example/abc", "holds no coordinates"],
])("rejects %j with %j", (text, expectedMessage) => {
  expect(parseCoordinates(text)).toEqual({ error: expect.stringContaining(expectedMessage) });
});
