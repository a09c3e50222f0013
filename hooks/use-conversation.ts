import type { UseInfiniteQueryResult } from "@tanstack/react-query";
import { randomUUID } from "expo-crypto";
import { useState } from "react";
import { AccessibilityInfo, Keyboard } from "react-native";

import type { Question } from "@/api/generated";
import { getErrorMessage, getReachedLimit } from "@/libs/errors";
import { playHaptic } from "@/libs/haptics";

import { useAskQuestion, useQuestionHistory, type QuestionInput } from "./use-questions";

export type ThreadEntry = { key: string; text: string } & (
  | { status: "answered"; question: Question }
  | { status: "pending" }
  | { status: "failed"; errorMessage: string; retry: () => void }
);

export interface Conversation {
  history: UseInfiniteQueryResult<Question[]>;
  /** The history, followed by the question that is pending or has failed. */
  entries: ThreadEntry[];
  isPending: boolean;
  draft: string;
  setDraft: (text: string) => void;
  askQuestion: (text: string) => void;
}

/** The thread and the draft of the Ask screen, about one policy or, when undefined, all of them. */
export function useConversation(scopePolicyId: string | undefined): Conversation {
  const history = useQuestionHistory(scopePolicyId);
  const { data: allQuestions = [] } = useQuestionHistory();
  const request = useAskQuestion();
  const [draft, setDraft] = useState("");

  function sendQuestion(input: QuestionInput): void {
    Keyboard.dismiss();
    request.mutate(input, {
      onSuccess: ({ answer }) => {
        playHaptic("impact");
        AccessibilityInfo.announceForAccessibility(answer);
      },
      onError: (error) => {
        if (getReachedLimit(error)) setDraft((currentDraft) => currentDraft || input.text);
        else playHaptic("error");
      },
    });
  }

  function listUnansweredEntries(): ThreadEntry[] {
    const { variables: input, error } = request;
    if (!input || request.isSuccess || getReachedLimit(error)) return [];
    if (scopePolicyId && scopePolicyId !== input.scopePolicyId) return [];

    const entry = { key: input.idempotencyKey, text: input.text };
    if (!error) return [{ ...entry, status: "pending" }];
    return [
      {
        ...entry,
        status: "failed",
        errorMessage: getErrorMessage(error),
        retry: () => sendQuestion(input),
      },
    ];
  }

  // Until a policy's own history has loaded, as when offline, its part of the whole history is shown.
  const questions =
    history.data ?? allQuestions.filter((question) => question.scopePolicyId === scopePolicyId);
  const answeredEntries = questions.map((question): ThreadEntry => ({
    // The newest answer keeps the key of its pending entry, so that it replaces that in place.
    key:
      request.isSuccess && request.data.id === question.id
        ? request.variables.idempotencyKey
        : question.id,
    text: question.text,
    status: "answered",
    question,
  }));

  return {
    history,
    entries: [...answeredEntries, ...listUnansweredEntries()],
    isPending: request.isPending,
    draft,
    setDraft,
    askQuestion: (text) => sendQuestion({ text, scopePolicyId, idempotencyKey: randomUUID() }),
  };
}
