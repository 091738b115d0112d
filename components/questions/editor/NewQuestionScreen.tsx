import { BLANK_QUESTION, LAYERS } from '@tierwalk/domain';
import type { ReactElement } from 'react';
import { EditorScreen } from '@/components/ui/EditorScreen';
import { useRouteFilters } from '@/hooks/useRouteFilters';
import { useActiveAreas } from '@/hooks/useSession';
import { useCreateQuestionMutation } from '@/store/api/questions';
import { QuestionFields } from './QuestionFields';
import { useQuestionForm } from './useQuestionForm';

/** Starts in every area and layer, or in those that the bank was filtered by. */
export function NewQuestionScreen(): ReactElement {
  const areaIds = useActiveAreas().map(({ id }) => id);
  const { layer, area } = useRouteFilters({ layer: LAYERS, area: areaIds }).filters;
  const form = useQuestionForm({
    ...BLANK_QUESTION,
    areaIds: area ? [area] : areaIds,
    ...(layer && { layers: [layer] }),
  });
  const [create] = useCreateQuestionMutation();
  return (
    <EditorScreen
      title="New question"
      fallback="/questions"
      form={form}
      savedMessage="Question saved"
      onSave={(question) => create(question).unwrap()}
    >
      <QuestionFields form={form} />
    </EditorScreen>
  );
}
