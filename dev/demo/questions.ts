import { BLANK_QUESTION, type QuestionInput } from '@tierwalk/domain';
import { STARTER_SET } from '../../server/src/features/questions/starter';

/** Asked in the areas named, or in all. */
type DemoQuestion = QuestionInput & { areas?: string[] };

/** It keeps failing on Press 2, which makes it the recurring issue. */
export const RED_BIN = 'Is the red bin locked and tagged?';

const PRESSES = ['Press 1', 'Press 2'];

function reading(
  text: string,
  min: number,
  max: number,
  unit: string,
  areas: string[],
): Partial<DemoQuestion> {
  const reactionPlan = 'Stop, hold the parts made since the last good reading, and call the setter.';
  return {
    text,
    answerType: 'number',
    expected: null,
    min,
    max,
    unit,
    areas,
    reactionPlan,
    severity: 'high',
    category: 'Machine',
  };
}

const OWN: Partial<DemoQuestion>[] = [
  {
    text: RED_BIN,
    severity: 'high',
    category: 'Material',
    areas: [...PRESSES, 'Weld cell'],
    guidance: 'The lid is padlocked, and the tag shows today’s count.',
    reactionPlan: 'Count what is in it, lock it, and call Quality.',
    alwaysAsk: true,
    reference: 'Complaint 2291',
  },
  reading('Clamp air pressure', 5.5, 6.5, 'bar', ['Weld cell', 'Assembly']),
  reading('Die shut height', 412, 412.6, 'mm', PRESSES),
  reading('Shielding gas flow', 14, 18, 'l/min', ['Weld cell']),
  reading('Bracket bolt torque', 22, 28, 'Nm', ['Assembly']),
  reading('Cure oven temperature', 175, 185, '°C', ['Paint line']),
  reading('Adhesive freezer temperature', -25, -18, '°C', ['Assembly']),
  { text: 'Is the die free of slugs, and is its scrap chute clear?', category: 'Machine', areas: PRESSES },
  {
    text: 'Peel test on this shift’s weld sample',
    answerType: 'pass_fail',
    expected: 'pass',
    severity: 'critical',
    category: 'Measurement',
    allowNa: true,
    areas: ['Weld cell'],
  },
  {
    text: 'Does the shipping label scan, and match the parts in the box?',
    severity: 'high',
    category: 'Material',
    areas: ['Packing'],
  },
];

export const QUESTIONS: DemoQuestion[] = [...OWN, ...STARTER_SET].map((question) => ({
  ...BLANK_QUESTION,
  ...question,
}));
