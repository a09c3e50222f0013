import type { UseInfiniteQueryResult } from "@tanstack/react-query";
import { randomUUID } from "expo-crypto";
import { useState } from "react";
import { AccessibilityInfo, Keyboard } from "react-native";

import type { Question } from "@/api/generated";
import { getErrorMessage, getReachedLimit } from "@/libs/errors";
import { playHaptic } from "@/libs/haptics";

import { useAskQuestion, useQuestionHistory, type QuestionInput } from "./use-questions";

export type ThreadEntry = { key: string; text: string; scopePolicyId: string | undefined } & (
  | { status: "answered"; question: Question }
  | { status: "pending" }
  | { status: "failed"; errorMessage: string; retry: () => void }
);

export interface Conversation {
  history: UseInfiniteQueryResult<Question[]>;
  /** The history and the questions that are pending or have failed, oldest first. */
  entries: ThreadEntry[];
  isPending: boolean;
  draft: string;
  setDraft: (text: string) => void;
  askQuestion: (text: string) => void;
}

/** A question sent from this screen. It is pending until it has `questionId` or `error`. */
interface QuestionRequest {
  input: QuestionInput;
  /** `askedAt` of the question before it, which orders the thread without the device's clock. */
  previousAskedAt: string;
  questionId?: string;
  error?: unknown;
}

/** The thread and the draft of the Ask screen, about one policy or, when undefined, all of them. */
export function useConversation(scopePolicyId: string | undefined): Conversation {
  const history = useQuestionHistory(scopePolicyId);
  const { data: allQuestions = [] } = useQuestionHistory();
  const { mutateAsync, isPending } = useAskQuestion();
  const [requests, setRequests] = useState<QuestionRequest[]>([]);
  const [draft, setDraft] = useState("");

  function storeRequest(request: QuestionRequest): void {
    setRequests((current) => [...current.filter(({ input }) => input !== request.input), request]);
  }

  async function sendQuestion(input: QuestionInput): Promise<void> {
    const request = { input, previousAskedAt: allQuestions.at(-1)?.askedAt ?? "" };
    Keyboard.dismiss();
    storeRequest(request);
    try {
      const { id, answer } = await mutateAsync(input);
      storeRequest({ ...request, questionId: id });
      playHaptic("impact");
      AccessibilityInfo.announceForAccessibility(answer);
    } catch (error) {
      storeRequest({ ...request, error });
      if (getReachedLimit(error)) setDraft((currentDraft) => currentDraft || input.text);
      else playHaptic("error");
    }
  }

  // Until a policy's own history has loaded, as when offline, its part of the whole history is shown.
  const questions =
    history.data ?? allQuestions.filter((question) => question.scopePolicyId === scopePolicyId);
  const visibleRequests = requests.filter(
    ({ input, error }) =>
      !getReachedLimit(error) && (!scopePolicyId || scopePolicyId === input.scopePolicyId),
  );

  return {
    history,
    entries: buildThread(questions, visibleRequests, sendQuestion),
    isPending,
    draft,
    setDraft,
    askQuestion: (text) => void sendQuestion({ text, scopePolicyId, idempotencyKey: randomUUID() }),
  };
}

function buildThread(
  questions: Question[],
  requests: QuestionRequest[],
  sendQuestion: (input: QuestionInput) => Promise<void>,
): ThreadEntry[] {
  const answered = questions.map((question) => ({
    sortKey: question.askedAt,
    entry: createAnsweredEntry(question, requests),
  }));
  const unanswered = requests
    .filter(({ questionId }) => !questionId)
    .map((request) => ({
      sortKey: request.previousAskedAt,
      entry: createUnansweredEntry(request, () => void sendQuestion(request.input)),
    }));
  return [...answered, ...unanswered]
    .sort((first, second) => first.sortKey.localeCompare(second.sortKey))
    .map(({ entry }) => entry);
}

function createAnsweredEntry(question: Question, requests: QuestionRequest[]): ThreadEntry {
  const request = requests.find(({ questionId }) => questionId === question.id);
  return {
    // An answer keeps the key of its pending entry, so that it replaces that in place.
    key: request?.input.idempotencyKey ?? question.id,
    text: question.text,
    scopePolicyId: question.scopePolicyId ?? undefined,
    status: "answered",
    question,
  };
}

function createUnansweredEntry({ input, error }: QuestionRequest, retry: () => void): ThreadEntry {
  const entry = { key: input.idempotencyKey, text: input.text, scopePolicyId: input.scopePolicyId };
  return error
    ? { ...entry, status: "failed", errorMessage: getErrorMessage(error), retry }
    : { ...entry, status: "pending" };
}
