import { type Layer, LAYERS, type PlantInput, type Role, WEEKDAYS } from '@tierwalk/domain';

export const DEMO_PASSWORD = 'walk-the-line';

const person = (displayName: string, who: string, layers: readonly Layer[], role: Role = 'auditor') => ({
  displayName,
  who,
  layers,
  role,
});

export const PEOPLE = {
  admin: person('Maya Okafor', 'Admin, quality manager', LAYERS, 'admin'),
  lead: person('Luis Herrera', 'L1, any shift', ['L1']),
  day: person('Dana Kowalski', 'L1, day shift', ['L1']),
  swing: person('Samir Haddad', 'L1, swing shift', ['L1']),
  night: person('Nora Lindqvist', 'L1, night shift', ['L1']),
  manager: person('Priya Raman', 'L2, production manager', ['L2']),
  maintenance: person('Tomáš Novák', 'L2, maintenance manager', ['L2']),
  leader: person('Grace Whitfield', 'L3, plant manager', ['L3']),
};
export type Part = keyof typeof PEOPLE;
export const PARTS = Object.keys(PEOPLE) as Part[];
export const emailOf = (part: Part): string => `${part}@riverside.test`;

export const SHIFTS: PlantInput['shifts'] = [
  { name: 'Day', start: '06:00', end: '14:00', weekdays: WEEKDAYS },
  { name: 'Swing', start: '14:00', end: '22:00', weekdays: WEEKDAYS },
  { name: 'Night', start: '22:00', end: '06:00', weekdays: WEEKDAYS },
];
/** In the shifts' order. */
export const SUPERVISORS: Part[] = ['day', 'swing', 'night'];

interface DemoArea {
  name: string;
  owner: Part;
  layers: readonly Layer[];
  /** Has its L1 on every shift, so this login has an audit to walk at any hour. */
  anyShift?: Part;
}

export const AREAS: DemoArea[] = [
  { name: 'Assembly', owner: 'lead', layers: LAYERS, anyShift: 'lead' },
  { name: 'Packing', owner: 'day', layers: LAYERS },
  // Its missing L1 is the coverage gap.
  { name: 'Paint line', owner: 'manager', layers: ['L2', 'L3'] },
  { name: 'Press 1', owner: 'maintenance', layers: LAYERS },
  { name: 'Press 2', owner: 'admin', layers: LAYERS, anyShift: 'admin' },
  { name: 'Weld cell', owner: 'manager', layers: LAYERS },
];

export const TEAMS = {
  Quality: ['admin', 'lead'],
  Maintenance: ['maintenance'],
  Safety: ['leader', 'manager'],
} satisfies Record<string, Part[]>;
