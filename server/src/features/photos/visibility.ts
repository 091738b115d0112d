import { Refusal } from '@tierwalk/domain';
import { found, prepared } from '../../db/sql';
import type { ActorScope } from '../../http/route';

// A photo counts as attached only in an audit or a finding that its uploader worked on.
// Otherwise naming a colleague's private photo in one's own answer would reveal it.
const findPhoto = prepared<{ blobKey: string; visible: boolean }>(
  'find_photo',
  `select p.blob_key,
     p.uploaded_by = :actorId
     or exists (
       select from answer_photos link
       join answers a on a.id = link.answer_id
       join audits on audits.id = a.audit_id
       where link.photo_id = p.id
         and exists (select from answers where audit_id = a.audit_id and answered_by = p.uploaded_by)
         and (a.finding_id is not null or :isAdmin
              or :actorId in (a.answered_by, audits.assignee_id, audits.started_by, audits.completed_by)))
     or exists (
       select from findings f join finding_events e on e.finding_id = f.id
       where f.after_photo_id = p.id and e.by_user_id = p.uploaded_by) as visible
   from photos p where p.id = :id`,
);

/** A finding's photos are for everyone, an audit's others for its auditor and admins, the rest for their uploader. */
export async function visibleBlobKey({ tx, actor }: ActorScope, id: string): Promise<string> {
  const [photo] = await findPhoto(tx, { id, actorId: actor.id, isAdmin: actor.role === 'admin' });
  const { blobKey, visible } = found(photo);
  if (!visible) throw new Refusal('photo_private');
  return blobKey;
}
