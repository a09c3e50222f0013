import { expect, it } from "vitest";
import { findCategory } from "./categories/categories.ts";
import { CATEGORY_INCLUSIONS } from "./category-inclusions.ts";

it("names only categories that exist", () => {
  const ids = Object.entries(CATEGORY_INCLUSIONS).flatMap(([id, { includedBy }]) => [
    id,
    ...includedBy,
  ]);

  expect(ids.filter((id) => !findCategory(id))).toEqual([]);
});
