import { groupBy, type Notice, type NoticeKind, noticePath } from '@tierwalk/domain';
import { plantsWithUnmailedNotices } from '../../db/acrossPlants';
import { inPlant, type PlantScope } from '../../db/plantTransaction';
import { sql } from '../../db/sql';
import type { Services } from '../../services';
import type { MailContent } from '../mail/layout';
import { queueMail } from '../mail/queueMail';

type Addressed = Notice & { userId: string };

/** Notices of these kinds come in batches, so those that wait together share one mail with this subject. */
const SHARED_SUBJECTS: Partial<Record<NoticeKind, (count: number) => string>> = {
  due: (count) => `${count} of your findings are due or overdue`,
  reminder: () => 'Your audits are due soon',
  assigned: () => 'Work was handed to you',
};

const TAKE_UNMAILED = `
  with waiting as (select id from notices where mail_pending order by position for no key update),
    taken as (update notices set mail_pending = false where id in (select id from waiting) returning *)
  select * from taken where user_id in (select id from users where active and notifications) order by position`;

function contentOf(notices: [Notice, ...Notice[]]): MailContent {
  const [first] = notices;
  const subject = notices.length > 1 && SHARED_SUBJECTS[first.kind]?.(notices.length);
  if (subject) {
    const items = notices.map((notice) => ({
      title: notice.title,
      text: notice.body,
      path: noticePath(notice),
    }));
    return { subject, paragraphs: [], items };
  }
  if (first.parts) return { subject: `${first.title}: ${first.body}`, paragraphs: [], items: first.parts };
  const label = first.findingId ? 'Open the finding' : 'Open in Tierwalk';
  return { subject: first.title, paragraphs: [first.body], action: { label, path: noticePath(first) } };
}

async function queueNotices(scope: PlantScope): Promise<void> {
  const notices = await sql<Addressed>(scope.tx, TAKE_UNMAILED);
  const batches = groupBy(notices, ({ id, userId, kind }) =>
    kind in SHARED_SUBJECTS ? `${userId} ${kind}` : id,
  );
  const footnote = `From ${scope.plant.name}. To stop these mails, turn off Notifications in Settings.`;
  await queueMail(
    scope,
    Array.from(batches.values(), (batch) => ({
      userId: batch[0].userId,
      content: { ...contentOf(batch), footnote },
    })),
  );
}

/** Turns new notices into waiting mail, except for people who are muted or inactive. */
export async function mailNotices({ db, clock, log }: Services): Promise<void> {
  for (const plant of await plantsWithUnmailedNotices(db))
    await inPlant(db, plant, clock.now(), queueNotices).catch((err: unknown) =>
      log.error({ err, plantId: plant.id }, 'notices not mailed'),
    );
}
