import { answers } from './answers';
import { audits } from './audits';
import { findings } from './findings';
import { handovers } from './handovers';
import { invites } from './invites';
import { mails } from './mails';
import { notices } from './notices';
import { payments } from './payments';
import { photos } from './photos';
import { plants } from './plants';
import { questions } from './questions';

/** SQL by name, in order. A released migration is never edited: add another. */
export const MIGRATIONS: Record<string, string> = {
  '001_plants': plants,
  '002_questions': questions,
  '003_audits': audits,
  '004_answers': answers,
  '005_findings': findings,
  '006_notices': notices,
  '007_photos': photos,
  '008_invites': invites,
  '009_mails': mails,
  '010_payments': payments,
  '011_handovers': handovers,
};
