import type { Block } from "../../layout/layout.types.ts";
import { readSubject } from "./labels.ts";

function isDisplacedBy(name: Block, field: Block): boolean {
  return (
    name.kind === "heading" &&
    field.kind === "heading" &&
    field.span.text.endsWith(":") &&
    !field.headingIndexes.includes(name.index) &&
    readSubject(name.span.text) !== null
  );
}

/**
 * A benefit's name heads no text when the layout ranks the heading right after it, such as
 * "We cover:", at least as high. Puts that name back into the heading paths.
 */
export function restoreDisplacedHeadings(blocks: Block[]): Block[] {
  const pathsByIndex = new Map<number, number[]>();
  for (const [index, field] of blocks.entries()) {
    const name = blocks[index - 1];
    if (name && isDisplacedBy(name, field))
      pathsByIndex.set(field.index, [name.index, field.index]);
  }
  if (pathsByIndex.size === 0) return blocks;
  return blocks.map((block) => ({
    ...block,
    headingIndexes: block.headingIndexes.flatMap((index) => pathsByIndex.get(index) ?? index),
  }));
}
