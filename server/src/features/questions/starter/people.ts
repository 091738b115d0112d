import { starterCategory } from './category';

export const people = starterCategory('People', [
  {
    text: 'Is the operator signed off for this station on the training matrix?',
    severity: 'high',
    guidance:
      'Take the name of whoever is running the job now, relief and temporary staff included, and find it on the matrix at the current instruction’s revision.',
    reactionPlan:
      'Put a qualified operator or a trainer on the station. Hold and check the parts made since this operator started.',
  },
  {
    text: 'Can the operator explain the special characteristics of this part and how they are checked?',
    severity: 'medium',
    guidance:
      'Ask them to show you on a part. They should name the safety and fit features, and what goes wrong for the customer if one is missed.',
    reactionPlan:
      'Go through the characteristics together now. Book refresher training, and ask again on their next shift.',
  },
  {
    text: 'Does the operator know what to do on finding a bad part?',
    severity: 'high',
    guidance:
      'Ask without prompting. Listen for: stop, put it in the red bin, call the team leader, and check back to the last good part.',
    reactionPlan:
      'Walk through stop, call and wait at the station. Ask whether any suspect parts have gone on this shift.',
  },
  {
    text: 'Has everyone on this shift signed the open quality alerts for this station?',
    allowNa: true,
    severity: 'medium',
    layers: ['L1', 'L2'],
    guidance:
      'Compare the signatures with who is here today, and ask one person what the defect looks like. Answer N/A if no alert is open.',
    reactionPlan:
      'Brief those who have not signed before they make another part. Check their output for the defect on the alert.',
  },
  {
    text: 'Were the last shift’s problems and changes handed over in writing?',
    severity: 'low',
    layers: ['L2', 'L3'],
    guidance:
      'Read the last three handovers. Downtime, scrap, and any change of people, machine, material or method should be there, and known to the team leader.',
    reactionPlan:
      'Get the missing facts from the outgoing leader and record them. Verify the first parts made after any unrecorded change.',
  },
]);
