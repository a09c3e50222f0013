import { useAtomValue } from "jotai";
import { useState, type ReactElement } from "react";

import type { Policy } from "@/api/generated";
import { Button } from "@/components/ui/button";
import { EmptyState } from "@/components/ui/empty-state";
import { IconButton } from "@/components/ui/icon-button";
import { StackScreen } from "@/components/ui/screen";
import { ScrollContent } from "@/components/ui/screen-content";
import { useShareDocument } from "@/hooks/use-documents";
import { joinCaption } from "@/libs/format";
import { navigateBack } from "@/libs/navigation";
import { isSamePage, listPolicyPages, type PageReference } from "@/libs/policies/document-pages";
import { getPageBoxes } from "@/libs/viewer/highlights";
import { viewerSourceAtom } from "@/libs/viewer/viewer-source";

import { PageView } from "./page-view";
import { Pager } from "./pager";
import { ViewerQuote } from "./viewer-quote";

export function PageViewer({
  policy,
  initialPage,
}: {
  policy: Policy;
  initialPage: PageReference;
}): ReactElement {
  const lastOpenedSource = useAtomValue(viewerSourceAtom);
  const share = useShareDocument();
  const [selectedPage, setSelectedPage] = useState(initialPage);

  // A link can open the viewer at another page than that of the last quote.
  const source =
    lastOpenedSource && isSamePage(lastOpenedSource, initialPage) ? lastOpenedSource : null;
  const pages = listPolicyPages(policy.documents);
  const pageIndex = pages.findIndex((candidate) => isSamePage(candidate, selectedPage));
  if (pageIndex < 0) return <MissingPage policyName={policy.name} />;

  const page = pages[pageIndex];
  const fileName = page.document.isPdf && policy.documents.length > 1 && page.document.fileName;
  return (
    <StackScreen
      title={policy.name}
      subtitle={joinCaption(`Page ${page.displayNumber} of ${page.displayCount}`, fileName)}
      accessory={
        <IconButton
          icon="share-outline"
          label="Share this document"
          isBusy={share.isPending}
          onPress={() => share.mutate(page.document)}
        />
      }
      footer={
        <>
          {source && (
            <ViewerQuote
              source={source}
              onReturn={isSamePage(source, page) ? undefined : () => setSelectedPage(source)}
            />
          )}
          {pages.length > 1 && (
            <Pager pages={pages} pageIndex={pageIndex} onChange={setSelectedPage} />
          )}
        </>
      }
    >
      <PageView
        key={pageIndex}
        policy={policy}
        page={page}
        boxes={source ? getPageBoxes(source, page) : []}
      />
    </StackScreen>
  );
}

function MissingPage({ policyName }: { policyName: string }): ReactElement {
  return (
    <StackScreen title={policyName}>
      <ScrollContent>
        <EmptyState
          illustration="search"
          title="This page isn't here"
          message="Its document has been removed from the policy."
        >
          <Button label="Go back" onPress={navigateBack} />
        </EmptyState>
      </ScrollContent>
    </StackScreen>
  );
}
