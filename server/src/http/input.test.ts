import { expect, it } from "vitest";
import { normalizeLine, typedCodeSchema } from "./input.ts";

it.each([
  ["  Family   car ", "Family car"],
  ["Family\r\ncar", "Family car"],
  ["Family\u00a0car", "Family car"],
  ["Family\0car", "Family car"],
])("normalises the line %j to %j", (input, expected) => {
  expect(normalizeLine(input)).toBe(expected);
});

it.each(["K7QM4XRD", "k7qm 4xrd", " K7QM-4XRD\n"])(
  "reads the typed code %j as K7QM4XRD",
  (input) => {
    expect(typedCodeSchema.parse(input)).toBe("K7QM4XRD");
  },
);
