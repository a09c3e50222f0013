import type { CellScope, DraftBlock } from "./draft-block.ts";
import { describeHeading, findParentHeadings, type OpenHeading } from "./heading-stack.ts";

/** Sets the headings that each of `blocks` is under. */
export function assignHeadings(blocks: DraftBlock[]): void {
  const headings = blocks.filter((block) => block.kind === "heading").map(describeHeading);
  const stackByScope = new Map<CellScope | null, OpenHeading[]>();
  let headingIndex = 0;
  for (const block of blocks) {
    const { scope } = block;
    let stack = stackByScope.get(scope) ?? [];
    const heading = block.kind === "heading" ? headings[headingIndex++] : undefined;
    if (heading) stack = findParentHeadings(stack, heading, headings[headingIndex]);
    const outerHeadings = scope
      ? [...getBlocks(stackByScope.get(null) ?? []), ...scope.headings]
      : [];
    block.headings = [...outerHeadings, ...getBlocks(stack)];
    stackByScope.set(scope, heading ? [...stack, heading] : stack);
  }
}

function getBlocks(stack: OpenHeading[]): DraftBlock[] {
  return stack.map((heading) => heading.block);
}
