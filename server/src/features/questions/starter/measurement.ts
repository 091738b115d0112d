import { starterCategory } from './category';

export const measurement = starterCategory('Measurement', [
  {
    text: 'Is every gauge at the station undamaged and within its calibration date?',
    severity: 'high',
    guidance:
      'Read the sticker on each gauge, master and torque tool, personal ones included. Look for wear, and check that each reads zero.',
    reactionPlan:
      'Take the gauge out of use and send it for calibration. Measure this shift’s parts again with a good one; Quality assesses earlier lots.',
  },
  {
    text: 'Are the control plan’s checks done on time and recorded as real readings?',
    severity: 'high',
    guidance:
      'Compare today’s record with the required frequency and sample size. Be wary of gaps, ticks in place of values, and the same value again and again.',
    reactionPlan:
      'Do the missed check now. If it fails, hold everything back to the last recorded good check.',
  },
  {
    text: 'A part taken from the line now meets its specification',
    answerType: 'pass_fail',
    expected: 'pass',
    severity: 'critical',
    guidance:
      'Choose the part yourself. Watch the operator gauge one special characteristic, by the method in the gauge instruction.',
    reactionPlan:
      'Stop the process and tell Quality. Hold and sort everything back to the last good check, including stock that has moved on.',
  },
  {
    text: 'Does every out-of-limit reading or out-of-control point have a recorded action?',
    severity: 'high',
    layers: ['L2', 'L3'],
    guidance:
      'Go through the past week’s charts and check sheets. Each signal needs a cause, an action and a good reading after it.',
    reactionPlan:
      'Have Quality assess the parts from that period. Go over the reaction plan with those who took the readings.',
  },
  {
    text: 'Are boundary samples and lighting fit for the visual checks made here?',
    allowNa: true,
    severity: 'low',
    layers: ['L2', 'L3'],
    guidance:
      'Samples should be approved, in date, clean and within reach. Every lamp should work. Answer N/A if there is no visual check.',
    reactionPlan: 'Replace the sample or the lamp. Inspect one finished container again under proper light.',
  },
]);
