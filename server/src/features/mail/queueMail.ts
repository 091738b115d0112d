import type { PlantScope } from '../../db/plantTransaction';
import { recordset, sql } from '../../db/sql';
import type { MailContent } from './layout';

/** With `inviteId` or `resetId`, the mail gets that invite's or reset's code when it is sent. */
type NewMail = { content: MailContent } & ({ userId: string } | { resetId: string } | { inviteId: string });

const COLUMNS = 'user_id, invite_id, reset_id, content';

/** Queues mail with the rest of a transaction. Keep people's names out of it: erasure does not look inside. */
export async function queueMail({ tx }: Pick<PlantScope, 'tx'>, mails: readonly NewMail[]): Promise<void> {
  if (mails.length === 0) return;
  await sql(
    tx,
    `insert into mails (${COLUMNS}) select ${COLUMNS} from json_populate_recordset(null::mails, :mails)`,
    { mails: recordset(mails) },
  );
}
