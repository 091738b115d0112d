import {
  ANSWER_TYPE_LABELS,
  type ImportDefaults,
  QUESTION_LABELS,
  type QuestionInput,
  SEVERITY_LABELS,
} from '@tierwalk/domain';
import type { ReactElement } from 'react';
import { MultiSelectField } from '@/components/ui/MultiSelectField';
import { namedOptions, optionsOf } from '@/components/ui/options';
import { Segmented } from '@/components/ui/Segmented';
import { Text } from '@/components/ui/Text';
import { useActiveAreas } from '@/hooks/useSession';
import { layerOptions, useTeamChoices } from '../useChoices';

// A number needs its limits, which no default can give.
const { number, ...choiceTypes } = ANSWER_TYPE_LABELS;

interface DefaultFieldsProps {
  defaults: QuestionInput;
  onChange: (change: ImportDefaults) => void;
}

const needsOne = (chosen: string[]): string | undefined =>
  chosen.length === 0 ? 'Choose at least one' : undefined;

export function DefaultFields({ defaults, onChange }: DefaultFieldsProps): ReactElement {
  const areas = useActiveAreas();
  const { teams, emptyText } = useTeamChoices();
  return (
    <>
      <Text>
        These fill in what a row leaves blank. A question already in the bank gains the areas, layers and
        teams that you choose.
      </Text>
      <Segmented
        label={QUESTION_LABELS.answerType}
        options={optionsOf(choiceTypes)}
        value={defaults.answerType === 'number' ? null : defaults.answerType}
        onChange={(answerType) => onChange({ answerType })}
      />
      <Segmented
        label={QUESTION_LABELS.severity}
        options={optionsOf(SEVERITY_LABELS)}
        value={defaults.severity}
        onChange={(severity) => onChange({ severity })}
      />
      <MultiSelectField
        label={QUESTION_LABELS.areaIds}
        options={namedOptions(areas)}
        value={defaults.areaIds}
        error={needsOne(defaults.areaIds)}
        onChange={(areaIds) => onChange({ areaIds })}
      />
      <MultiSelectField
        label={QUESTION_LABELS.layers}
        options={layerOptions}
        value={defaults.layers}
        error={needsOne(defaults.layers)}
        onChange={(layers) => onChange({ layers })}
      />
      <MultiSelectField
        label={QUESTION_LABELS.alertTeamIds}
        options={namedOptions(teams)}
        emptyText={emptyText}
        value={defaults.alertTeamIds}
        onChange={(alertTeamIds) => onChange({ alertTeamIds })}
      />
    </>
  );
}
