import {
  useInfiniteQuery,
  useMutation,
  useQuery,
  useQueryClient,
  type InfiniteData,
  type UseInfiniteQueryResult,
  type UseMutationResult,
  type UseQueryResult,
} from "@tanstack/react-query";

import { askQuestion, listQuestions, type Question, type QuestionPage } from "@/api/generated";
import {
  getAccountQueryKey,
  listSuggestedQuestionsOptions,
} from "@/api/generated/@tanstack/react-query.gen";

export interface QuestionInput {
  text: string;
  scopePolicyId: string | undefined;
  /** A retry reuses it, so that a question whose answer was lost in transit is counted once. */
  idempotencyKey: string;
}

function getHistoryQueryKey(scopePolicyId: string | undefined): unknown[] {
  return ["questionHistory", { scopePolicyId }];
}

function listOldestFirst({ pages }: InfiniteData<QuestionPage>): Question[] {
  return pages.flatMap(({ questions }) => questions).reverse();
}

/** The questions asked about one policy, or all questions, oldest first. The next page is older. */
export function useQuestionHistory(scopePolicyId?: string): UseInfiniteQueryResult<Question[]> {
  return useInfiniteQuery({
    queryKey: getHistoryQueryKey(scopePolicyId),
    queryFn: async ({ pageParam }: { pageParam: number | undefined }) =>
      (await listQuestions({ query: { scopePolicyId, cursor: pageParam } })).data,
    initialPageParam: undefined,
    getNextPageParam: ({ nextCursor }) => nextCursor,
    select: listOldestFirst,
  });
}

export function useSuggestedQuestions(scopePolicyId?: string): UseQueryResult<string[]> {
  return useQuery({
    ...listSuggestedQuestionsOptions({ query: { scopePolicyId } }),
    select: ({ questions }) => questions,
  });
}

function addNewestQuestion(
  history: InfiniteData<QuestionPage>,
  question: Question,
): InfiniteData<QuestionPage> {
  const [newestPage, ...olderPages] = history.pages;
  const otherQuestions = newestPage.questions.filter(({ id }) => id !== question.id);
  return {
    ...history,
    pages: [{ ...newestPage, questions: [question, ...otherQuestions] }, ...olderPages],
  };
}

export function useAskQuestion(): UseMutationResult<Question, Error, QuestionInput> {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: async (body) => (await askQuestion({ body })).data,
    onSuccess: async (question, { scopePolicyId }) => {
      for (const historyScope of new Set([undefined, scopePolicyId])) {
        const queryKey = getHistoryQueryKey(historyScope);
        // A fetch that began before the answer would overwrite it.
        await queryClient.cancelQueries({ queryKey, exact: true });
        const history = queryClient.getQueryData<InfiniteData<QuestionPage>>(queryKey);
        if (history) queryClient.setQueryData(queryKey, addNewestQuestion(history, question));
        else await queryClient.invalidateQueries({ queryKey, exact: true });
      }
    },
    onSettled: () => void queryClient.invalidateQueries({ queryKey: getAccountQueryKey() }),
    meta: { isErrorShownInline: true },
  });
}
