import { compareRenewal } from "../src/analysis/comparison/compare-renewal.ts";
import { createItem, createPolicy } from "./comparable-policies.ts";

export const BAGGAGE = createItem(
  "covered",
  "baggage",
  "We pay up to £1,500 if your baggage is stolen.",
);
export const SKIING = createItem("covered", "winter_sports", "Skis and lift passes, up to £750.");
export const WAR = createItem("excluded", "war", "War, invasion or civil unrest.");

/** Each argument overrides the fields of one version. */
export function compareVersions(previous, current) {
  return compareRenewal(createPolicy("previous", previous), createPolicy("current", current));
}

export function compareItems(previousItems, currentItems) {
  return compareVersions({ items: previousItems }, { items: currentItems }).changes;
}

export function compareTexts(kind, category, previousText, currentText) {
  return compareItems(
    [createItem(kind, category, previousText)],
    [createItem(kind, category, currentText)],
  );
}
