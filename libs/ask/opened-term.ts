import { atom } from "jotai";

import type { DefinedTerm } from "@/api/generated";

/** The term that the definition sheet shows. It is no route parameter, which keeps it out of URLs and logs. */
export const openedTermAtom = atom<DefinedTerm | null>(null);
