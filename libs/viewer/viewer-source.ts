import { atom } from "jotai";

import type { Source } from "@/api/generated";

/** The quote that the page viewer shows. It is no route parameter, which keeps it out of URLs and logs. */
export const viewerSourceAtom = atom<Source | null>(null);
