import { starterCategory } from './category';

export const material = starterCategory('Material', [
  {
    text: 'Does every container carry a label that matches what is in it?',
    severity: 'high',
    guidance:
      'Pick one incoming, one in-process and one finished container. Check part number, lot and status against the parts. Old labels must be gone.',
    reactionPlan:
      'Hold the container until its contents are identified and relabelled. Check the others from the same lot, at the dock too.',
  },
  {
    text: 'Are scrap and suspect parts tagged and kept apart from good parts?',
    severity: 'critical',
    guidance:
      'Rejects go straight into a marked red bin from which they cannot slip back into the flow. The count in the bin should agree with the scrap log.',
    reactionPlan:
      'Quarantine the parts now. If any reject is unaccounted for, hold and sort the good stock and tell Quality.',
  },
  {
    text: 'Are there unidentified or dropped parts on the floor, bench or machine?',
    expected: 'no',
    severity: 'medium',
    layers: ['L1', 'L2'],
    guidance:
      'Look under conveyors, behind fixtures and on top of cabinets. Include parts left over from the previous job.',
    reactionPlan:
      'Treat every such part as suspect and put it in the red bin. Find where parts are falling or being set aside, and fix that.',
  },
  {
    text: 'Is the oldest material used first, and all of it within its shelf life?',
    severity: 'medium',
    layers: ['L2', 'L3'],
    guidance:
      'Compare the date on the lot in use with those waiting. Check expiry and opened-on dates of adhesives, sealants, paints and resins.',
    reactionPlan: 'Remove expired material and hold the parts made with it. Put the lane back in date order.',
  },
  {
    text: 'Are finished parts packed as the packaging instruction shows?',
    severity: 'medium',
    layers: ['L1', 'L2'],
    guidance:
      'Open one finished container. Check the quantity, orientation and dunnage, and that it is clean, dry and undamaged.',
    reactionPlan:
      'Repack it and inspect its parts for damage. Check every container packed on this shift before it ships.',
  },
]);
