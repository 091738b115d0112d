import { starterCategory } from './category';

export const safety = starterCategory('Safety', [
  {
    text: 'Are all guards, interlocks and light curtains in place and working?',
    severity: 'critical',
    guidance:
      'Look for missing panels, taped switches and spare interlock keys. Have the operator show the approved test. Never test with a hand.',
    reactionPlan:
      'Stop the machine and lock it out. It stays off until Maintenance has repaired and tested the device.',
  },
  {
    text: 'Is everyone in the area wearing the protective equipment posted for it?',
    severity: 'high',
    guidance:
      'Compare what people wear with the sign at the station, visitors and contractors included. Check gloves and sleeves for the right rating and for holes.',
    reactionPlan:
      'Pause the work until the right equipment is worn. Ask why it was not, and restock or resize it.',
  },
  {
    text: 'Are emergency stops, exits, extinguishers and electrical panels clear?',
    severity: 'high',
    guidance:
      'The operator should reach a stop from where they stand. Nothing may be parked in marked zones or walkways, even for a moment.',
    reactionPlan: 'Clear the way now. If the item has no proper place, give it one and mark it.',
  },
  {
    text: 'Is there any leak, spill or trip hazard in the work area?',
    expected: 'no',
    severity: 'medium',
    layers: ['L1', 'L2'],
    guidance:
      'Walk all the way round the machine. Look for oil, coolant, soaked absorbent pads, trailing hoses and curled mats.',
    reactionPlan: 'Cordon it off and clean it up. Tag the source of a leak and raise a work order.',
  },
  {
    text: 'Is energy locked out whenever someone reaches into a machine?',
    severity: 'critical',
    layers: ['L2', 'L3'],
    guidance:
      'Watch a jam being cleared or a tool being changed, or ask to be shown. Each person fits their own lock and tries the start button before going in.',
    reactionPlan:
      'Stop the work and get everyone clear. Tell the safety lead today, and retrain before the task is done again.',
  },
]);
