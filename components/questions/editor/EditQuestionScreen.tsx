import { changedFields, type QuestionVersion } from '@tierwalk/domain';
import { useLocalSearchParams } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { Button } from '@/components/ui/Button';
import { Callout } from '@/components/ui/Callout';
import { DetailScreen } from '@/components/ui/DetailScreen';
import { EditorScreen } from '@/components/ui/EditorScreen';
import { History } from '@/components/ui/icons';
import { QueryView } from '@/components/ui/QueryView';
import { useEditQuestionMutation, useQuestionVersionsQuery } from '@/store/api/questions';
import { describeFields } from '../wording';
import { QuestionFields } from './QuestionFields';
import { useQuestionForm } from './useQuestionForm';
import { VersionHistory } from './VersionHistory';

const frame = { title: 'Edit question', fallback: '/questions' } as const;

function QuestionEditor({ versions }: { versions: [QuestionVersion, ...QuestionVersion[]] }): ReactElement {
  const [latest] = versions;
  // The version that the edit began from. A refresh must not move it, or a save would overwrite another's work unseen.
  const [base, setBase] = useState(latest);
  const form = useQuestionForm(base);
  const [edit, saving] = useEditQuestionMutation();
  const isStale = latest.version > base.version && !saving.isLoading && !saving.isSuccess;

  const moveOntoLatest = (): void => {
    const mine = form.getValues();
    form.reset(latest);
    for (const name of changedFields(base, mine)) form.setValue(name, mine[name], { shouldDirty: true });
    setBase(latest);
  };

  return (
    <EditorScreen
      key={base.version}
      {...frame}
      subtitle={`Version ${base.version}`}
      form={form}
      savedMessage={`Saved as version ${base.version + 1}`}
      onSave={(question) => edit({ ...question, id: base.id, version: base.version }).unwrap()}
      footer={
        isStale && (
          <Callout
            tone="warning"
            icon={History}
            title={`${latest.createdByName} saved version ${latest.version}`}
            message={`Changed: ${describeFields(changedFields(base, latest)) || 'nothing'}. Merge to take their changes and keep yours.`}
          >
            <Button variant="secondary" label="Merge with my changes" onPress={moveOntoLatest} />
          </Callout>
        )
      }
    >
      <QuestionFields form={form} />
      <VersionHistory versions={versions} />
    </EditorScreen>
  );
}

export function EditQuestionScreen(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <QueryView
      query={useQuestionVersionsQuery(id)}
      frame={(state) => (
        <DetailScreen close narrow {...frame}>
          {state}
        </DetailScreen>
      )}
    >
      {({ items }) => <QuestionEditor key={items[0].id} versions={items} />}
    </QueryView>
  );
}
