import { starterCategory } from './category';

export const method = starterCategory('Method', [
  {
    text: 'Is the work instruction at the station the current revision for the part being run?',
    severity: 'medium',
    guidance:
      'Compare its part number and revision with the job order and the master list. Handwritten changes and private notes count as a fail.',
    reactionPlan:
      'Remove the wrong copy and post the current one. If the steps differ, hold the parts made to the old one.',
  },
  {
    text: 'Does the operator follow the standard work, step by step and in order?',
    severity: 'high',
    guidance:
      'Watch three full cycles with the instruction in hand. Look for skipped checks, batching, and tools that it does not call for.',
    reactionPlan:
      'Ask why first. Coach to the standard, or request a change if their way is better. Check parts for any step that was missed.',
  },
  {
    text: 'Was the first-off part approved before this run began?',
    severity: 'high',
    guidance:
      'The signed record, with its time, should follow the latest changeover, tool change or repair. The part should be tagged and kept at the station.',
    reactionPlan: 'Stop and have a first-off checked now. Hold all parts from this run until it passes.',
  },
  {
    text: 'Is all rework done to an approved instruction and inspected again afterwards?',
    allowNa: true,
    severity: 'high',
    layers: ['L2', 'L3'],
    guidance:
      'Look for files, grinders or touch-up paint at the line. Reworked parts are marked, logged, and go back in before the check that rejected them. Answer N/A if there is no rework.',
    reactionPlan:
      'Stop the rework and quarantine the parts. Quality decides what happens to them, and whether the customer must approve.',
  },
  {
    text: 'Are the corrective actions from the last complaint still in place?',
    allowNa: true,
    severity: 'high',
    layers: ['L2', 'L3'],
    guidance:
      'Take the latest closed complaint or 8D for this area and find each permanent action on the floor. Answer N/A if there has been none.',
    reactionPlan:
      'Restore the action, and contain the parts made while it was missing. Reopen the 8D to find why it lapsed.',
  },
]);
