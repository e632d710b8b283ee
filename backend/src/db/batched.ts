import { setImmediate as endOfTurn } from 'node:timers/promises';

/**
 * Answers the questions of one turn of the event loop with one query, so the busier the server, the less each costs.
 * The query starts after the last of them, so no answer is older than its question. `answerAll` keeps their order.
 */
export function batched<Question, Answer>(answerAll: (questions: Question[]) => Promise<Answer[]>) {
  let open: { questions: Question[]; answers: Promise<Answer[]> } | undefined;
  return async (question: Question): Promise<Answer | undefined> => {
    if (!open) {
      const questions: Question[] = [];
      const answers = endOfTurn().then(() => {
        open = undefined;
        return answerAll(questions);
      });
      open = { questions, answers };
    }
    const index = open.questions.push(question) - 1;
    return (await open.answers)[index];
  };
}
