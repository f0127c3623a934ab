import { listUnansweredFacts, VOTABLE_FACTS, type FactAnswers, type VotableFact } from '@drehpunkt/domain';
import { useState } from 'react';
import { useOwnShopReports } from '../../api/ownShopReports';
import { createShopKey } from '../../api/queryKeys';
import { useShop } from '../../api/shops';
import { useCallableMutation } from '../../api/useCallableMutation';
import { useCurrentUser } from '../../session/sessionStore';
import { useRequireSignIn } from '../../session/useRequireSignIn';

const MAX_QUESTION_COUNT = 3;

interface FactQuestionsState {
  /** `undefined` when no question is left. */
  fact: VotableFact | undefined;
  questionNumber: number;
  questionCount: number;
  hasAnswered: boolean;
  pendingAnswers: FactAnswers | undefined;
  error: Error | null;
  answerQuestion(fact: VotableFact, answers: FactAnswers): void;
  skipQuestion(fact: VotableFact): void;
}

function useUnansweredFacts(shopId: string): VotableFact[] {
  const userId = useCurrentUser()?.id;
  const shop = useShop(shopId).data?.shop;
  const ownAnswers = useOwnShopReports(shopId, userId).data?.factAnswers;
  if (!ownAnswers || shop?.status !== 'active' || shop.ownerId === userId) return [];
  return listUnansweredFacts(shop, ownAnswers);
}

export function useFactQuestions(shopId: string): FactQuestionsState {
  const requireSignIn = useRequireSignIn();
  const vote = useCallableMutation('submitFactVote', [
    createShopKey(shopId, 'document'),
    createShopKey(shopId, 'ownReports'),
  ]);
  const [completedFacts, setCompletedFacts] = useState<VotableFact[]>([]);
  const [hasAnswered, setHasAnswered] = useState(false);
  const unansweredFacts = useUnansweredFacts(shopId);

  // The refetch that removes a fact from `unansweredFacts` ends before the mutation does.
  const pendingAnswers = vote.isPending ? vote.variables.answers : undefined;
  const remainingFacts = VOTABLE_FACTS.filter(
    (fact) => unansweredFacts.includes(fact) || pendingAnswers?.[fact] !== undefined,
  )
    .filter((fact) => !completedFacts.includes(fact))
    .slice(0, MAX_QUESTION_COUNT - completedFacts.length);

  function completeQuestion(fact: VotableFact): void {
    vote.reset();
    setCompletedFacts((facts) => [...facts, fact]);
  }

  function answerQuestion(fact: VotableFact, answers: FactAnswers): void {
    function handleSuccess(): void {
      setHasAnswered(true);
      completeQuestion(fact);
    }
    requireSignIn(() => vote.mutate({ shopId, answers }, { onSuccess: handleSuccess }));
  }

  return {
    fact: remainingFacts[0],
    questionNumber: completedFacts.length + 1,
    questionCount: completedFacts.length + remainingFacts.length,
    hasAnswered,
    pendingAnswers,
    error: vote.error,
    answerQuestion,
    skipQuestion: completeQuestion,
  };
}
