import { yupResolver } from '@hookform/resolvers/yup';
import { QUESTION_LABELS, type QuestionField, type QuestionInput, questionInput } from '@tierwalk/domain';
import { useForm, type UseFormReturn } from 'react-hook-form';

export type QuestionForm = UseFormReturn<QuestionInput>;

export function useQuestionForm(question: QuestionInput): QuestionForm {
  return useForm<QuestionInput>({ resolver: yupResolver(questionInput), defaultValues: question });
}

/** The props that tie a form field to one of the question's own. */
export function fieldOf(
  { control }: QuestionForm,
  name: QuestionField,
): { control: QuestionForm['control']; name: QuestionField; label: string } {
  return { control, name, label: QUESTION_LABELS[name] };
}
