import { Redirect } from "expo-router";
import { useAtomValue } from "jotai";
import type { ReactElement } from "react";

import { DefinitionSheet } from "@/components/ask/definition-sheet";
import { openedTermAtom } from "@/libs/ask/opened-term";

export default function DefinitionScreen(): ReactElement {
  const term = useAtomValue(openedTermAtom);
  return term ? <DefinitionSheet term={term} /> : <Redirect href="/ask" />;
}
