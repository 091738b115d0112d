import type { Cause, Question } from '@tierwalk/domain';
import { RED_BIN } from './questions';

/** What people write as a finding goes from the fail to its closure. */
interface Notes {
  seen: string;
  contained: string;
  closed: string;
  cause: Cause;
}

const METHOD: Notes = {
  seen: 'Not done the way the instruction says.',
  contained: 'Stopped the station and checked the last hour’s parts. All good.',
  closed: 'Instruction revised and gone through with all three shifts.',
  cause: 'method',
};

const BY_TOPIC: Record<string, Notes> = {
  [RED_BIN]: {
    seen: 'Lock is missing.',
    contained: 'Bin counted and moved to the quality cage.',
    closed: 'New padlock chained to the bin. The key stays with the supervisor.',
    cause: 'material',
  },
  People: {
    seen: 'A stand-in from another line is on the station.',
    contained: 'A trained operator took over for the rest of the shift.',
    closed: 'Training done, signed off and added to the matrix.',
    cause: 'people',
  },
  Machine: {
    seen: 'It has drifted since the changeover.',
    contained: 'Reset by the setter. Parts since the changeover are on hold.',
    closed: 'Worn part replaced, and added to the weekly maintenance plan.',
    cause: 'machine',
  },
  Material: {
    seen: 'Two totes beside the line are affected.',
    contained: 'Totes tagged and moved to the hold area.',
    closed: 'Floor marked out again, and stores briefed.',
    cause: 'material',
  },
  Measurement: {
    seen: 'Found while watching the hourly check.',
    contained: 'Parts measured again in the lab. None out of tolerance.',
    closed: 'Gauge and check sheet replaced. Quality reviews them daily.',
    cause: 'measurement',
  },
  Safety: {
    seen: 'Seen on the aisle side of the station.',
    contained: 'Station stopped and made safe.',
    closed: 'Put right by maintenance, and checked by the safety officer.',
    cause: 'environment',
  },
};

export function notesOn({ text, category }: Question): Notes {
  return BY_TOPIC[text] ?? BY_TOPIC[category ?? ''] ?? METHOD;
}
