import { hash, randomUUID } from 'node:crypto';
import {
  accessEndsAt,
  earlier,
  fieldRefusal,
  type Instant,
  type PhotoInput,
  Refusal,
  type StoredPhoto,
  toInstant,
} from '@tierwalk/domain';
import { found, sql } from '../../db/sql';
import type { ActorScope } from '../../http/route';
import type { PhotoStore } from './photoStore';
import { prepareImage } from './prepareImage';

async function findReplay({ tx }: ActorScope, id: string, digest: string): Promise<StoredPhoto | undefined> {
  const stored = await tx('photos')
    .where({ id })
    .first<{ blobKey: string; digest: string }>('blobKey', 'digest');
  if (stored && stored.digest !== digest) throw fieldRefusal('id_reused', 'id');
  return stored && { id, blobKey: stored.blobKey };
}

/** An expired plant still takes the photos of work that began while it had access. */
async function refuseIfExpired(
  { tx, plant, actor }: ActorScope,
  id: string,
  takenAt: Instant,
): Promise<void> {
  const endedAt = accessEndsAt(plant);
  if (takenAt < endedAt) return;
  const [earlierWork] = await sql(
    tx,
    `select from answer_photos where photo_id = :id
     union all
     select from audits
     where window_end > :takenAt and started_at < :endedAt and started_by = :actorId and status <> 'completed'
     limit 1`,
    { id, takenAt, endedAt, actorId: actor.id },
  );
  if (!earlierWork) throw new Refusal('plant_expired');
}

export async function savePhoto(
  scope: ActorScope,
  store: PhotoStore,
  input: PhotoInput,
  bytes: Buffer,
): Promise<StoredPhoto> {
  const { tx, plant, actor, now } = scope;
  const id = input.id ?? randomUUID();
  const digest = hash('sha256', bytes, 'base64url');
  const replayed = await findReplay(scope, id, digest);
  if (replayed) return replayed;

  const takenAt = earlier(toInstant(input.takenAt ?? now), now);
  await refuseIfExpired(scope, id, takenAt);
  const { sizes, width, height } = await prepareImage(bytes);
  const blobKey = `${plant.id}/${id}`;
  // The row comes first: a second upload of this id waits here, and nobody reads the files before the commit.
  const [inserted] = await tx('photos')
    .insert({ id, blobKey, digest, width, height, takenAt, receivedAt: now, uploadedBy: actor.id }, ['id'])
    .onConflict()
    .ignore();
  if (!inserted) return found(await findReplay(scope, id, digest));
  await store.save(blobKey, sizes);
  return { id, blobKey };
}
