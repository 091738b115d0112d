import { BLANK_QUESTION, type StarterQuestion } from '@tierwalk/domain';

type Written = Pick<StarterQuestion, 'text' | 'severity' | 'guidance' | 'reactionPlan'> &
  Partial<StarterQuestion>;

/** Unless it says otherwise, a starter question expects "yes" and is asked on every layer. */
export function starterCategory(category: string, questions: Written[]): StarterQuestion[] {
  return questions.map((question) => ({ ...BLANK_QUESTION, category, ...question }));
}
