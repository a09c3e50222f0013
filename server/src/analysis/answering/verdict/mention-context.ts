import { getConcept } from "../../lexicon/concepts/concepts.ts";
import type { ConceptKind } from "../../lexicon/concepts/concepts.types.ts";
import { ENTRY_SEPARATOR } from "../../lexicon/verdict-wording.ts";
import type { TextRange } from "../../quote.types.ts";
import type { Mention } from "../retrieval/mentions.ts";
import type { Search } from "../retrieval/retrieval.types.ts";

const REQUIREMENT_KINDS: ConceptKind[] = ["event", "object", "circumstance", "benefit"];

/** Returns the concepts among `mentions` that the question lacks. */
export function findUnaskedConcepts(mentions: Mention[], search: Search): string[] {
  const askedMentions = mentions.filter((mention) => mention.facets.length > 0);
  const unaskedIds = mentions
    .filter((mention) =>
      askedMentions.every(
        (asked) => asked.endOffset <= mention.startOffset || mention.endOffset <= asked.startOffset,
      ),
    )
    .flatMap((mention) => mention.conceptId ?? [])
    .filter((conceptId) => {
      const { kind } = getConcept(conceptId);
      return REQUIREMENT_KINDS.includes(kind) && !search.implicitConceptIds.includes(conceptId);
    });
  return [...new Set(unaskedIds)];
}

/** Returns the entry of an enumeration that holds `mention`. */
export function findEntry(text: string, mention: Mention): TextRange {
  const separatorOffsets = [...text.matchAll(ENTRY_SEPARATOR)].map((match) => match.index);
  return {
    startOffset: separatorOffsets.findLast((offset) => offset < mention.startOffset) ?? 0,
    endOffset: separatorOffsets.find((offset) => offset >= mention.endOffset) ?? text.length,
  };
}
