import { findingLabel, type KnownFinding } from '@tierwalk/domain';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Badge } from '@/components/ui/Badge';
import { Callout } from '@/components/ui/Callout';
import { Card } from '@/components/ui/Card';
import { formatDay } from '@/components/ui/dates';
import { Flag, Pin } from '@/components/ui/icons';
import { resultLooks } from '@/components/ui/resultLooks';
import { SeverityBadge } from '@/components/ui/StatusBadges';
import { Text } from '@/components/ui/Text';
import { tones } from '@/config/theme';
import { useWidth } from '@/hooks/useWidth';
import { AnswerInput } from './AnswerInput';
import type { StepProps } from './stepProps';

/** In large type, a longer question would push the tiles off a phone's screen. */
const LONG_QUESTION = 140;

function AlreadyFound({ findings }: { findings: KnownFinding[] }): ReactElement | null {
  const [oldest, ...others] = findings;
  if (!oldest) return null;
  const more = others.length > 0 ? `, and ${others.length} more` : '';
  return (
    <View className="flex-row items-center gap-2">
      <Flag size={16} color={tones.warning.ink} />
      <Text variant="label" tone="warning" className="flex-1">
        {`Already found here: ${findingLabel(oldest.number)}, ${oldest.status}, due ${formatDay(oldest.dueDate)}${more}`}
      </Text>
    </View>
  );
}

/** Whatever depends on the answer stands under the tiles, so that they never move. */
export function QuestionCard(props: StepProps): ReactElement {
  const { result, step } = props;
  const { id, text, severity, category, alwaysAsk, reference, guidance, reactionPlan } = step.question;
  const { isPhone } = useWidth();
  const reaction = result === 'fail' ? reactionPlan : null;
  const findings = step.audit.unclosedFindings.filter(
    ({ questionId, auditId }) => questionId === id && auditId !== step.audit.id,
  );
  return (
    <Card stripe={result ? resultLooks[result].tone : 'brand'}>
      <View className="flex-row flex-wrap gap-1.5">
        <SeverityBadge severity={severity} />
        {category ? <Badge label={category} /> : null}
        {alwaysAsk && reference ? <Badge tone="info" icon={Pin} label={reference} /> : null}
      </View>
      <Text variant={isPhone && text.length > LONG_QUESTION ? 'cardTitle' : 'section'} heading={2}>
        {text}
      </Text>
      <AnswerInput {...props} />
      {reaction ? <Callout alert tone="danger" title="Do this now" message={reaction} /> : null}
      {guidance && !reaction ? <Callout title="What to look for" message={guidance} /> : null}
      <AlreadyFound findings={findings} />
    </Card>
  );
}
