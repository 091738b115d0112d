import { starterCategory } from './category';

export const machine = starterCategory('Machine', [
  {
    text: 'Error-proofing rejects the known-bad master part',
    answerType: 'pass_fail',
    expected: 'pass',
    allowNa: true,
    severity: 'critical',
    guidance:
      'Watch the master go through each device. The station must stop or lock the part out; a light alone is not enough. Answer N/A if there is no device.',
    reactionPlan:
      'Stop the station. Hold everything made since the last good verification. Restart only after repair, or with an approved backup check on every part.',
  },
  {
    text: 'Do the machine’s settings match the approved set-up sheet?',
    severity: 'high',
    guidance:
      'Read the program number and three key parameters from the controller itself, not from the log, and compare them with the sheet for this part number.',
    reactionPlan:
      'Stop and call the setter. Restore the settings or get a signed deviation, repeat the first-off, and hold parts back to the last good check.',
  },
  {
    text: 'Are fixtures, locators and clamps clean, tight and undamaged?',
    severity: 'medium',
    layers: ['L1', 'L2'],
    guidance:
      'With the machine safe, look for chips or spatter on locating faces, worn pins, loose sensors, and makeshift fixes such as tape or shims.',
    reactionPlan:
      'Clean or repair before the next cycle. Measure the last five parts at the features that the fixture locates.',
  },
  {
    text: 'Were this shift’s start-up checks done before the first part was run?',
    severity: 'medium',
    layers: ['L1', 'L2'],
    guidance:
      'The sheet should carry a time and initials, with nothing filled in ahead. Repeat one of its checks yourself.',
    reactionPlan: 'Do the checks now. If one fails, hold this shift’s parts and raise a work order.',
  },
  {
    text: 'Are planned maintenance and tool changes up to date?',
    severity: 'medium',
    layers: ['L2', 'L3'],
    guidance:
      'Compare the maintenance due date with today, and the tool counters with their limits. A deferral needs a name and a new date.',
    reactionPlan:
      'Change any tool that is past its life and check its last parts. Agree a date for overdue maintenance, and check parts more often until then.',
  },
]);
