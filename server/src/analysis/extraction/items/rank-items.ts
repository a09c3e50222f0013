import type { ItemDraft } from "./item-draft.ts";
import { COVERAGE_ITEM_KINDS, type CoverageItem } from "./items.types.ts";

const KEY_ITEM_COUNT = 10;

function scoreDraft(draft: ItemDraft): number {
  return draft.categories[0]?.weight ?? 3;
}

export function rankItems(drafts: ItemDraft[]): CoverageItem[] {
  return COVERAGE_ITEM_KINDS.flatMap((kind) =>
    drafts
      .filter((draft) => draft.kind === kind)
      .sort((left, right) => scoreDraft(right) - scoreDraft(left))
      .map(
        (
          {
            title,
            detail,
            amount,
            amountText,
            currency,
            isPartial,
            isOptional,
            tiers,
            quote,
            categories,
          },
          index,
        ) => ({
          kind,
          title,
          detail,
          amount,
          amountText,
          currency,
          isPartial,
          isOptional,
          tiers,
          quote,
          category: categories[0]?.id ?? null,
          otherCategories: categories.slice(1).map(({ id }) => id),
          topic: categories[0]?.topic ?? "Other",
          isKey: index < KEY_ITEM_COUNT,
        }),
      ),
  );
}
