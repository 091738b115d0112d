import {
  type Answer,
  counted,
  describeDate,
  describeWallTime,
  dotted,
  type Finding,
  type Instant,
  SEVERITY_LABELS,
} from '@tierwalk/domain';
import type { Knex } from 'knex';
import type { PlantScope } from '../../db/plantTransaction';
import { sql } from '../../db/sql';
import { pictures } from '../../pdf/parts';
import { type Content, stack, text } from '../../pdf/text';
import { TYPE } from '../../pdf/theme';
import type { PhotoStore } from '../photos/photoStore';

export type FormatTime = (instant: Instant) => string;

export function plantTime({ zone }: PlantScope): FormatTime {
  return (instant) => describeWallTime(zone.wallTimeAt(instant));
}

export function imprintOf(scope: PlantScope): string {
  return `Exported ${plantTime(scope)(scope.now)} · Times are plant time (${scope.plant.timeZone})`;
}

/** "High severity · Owner Dana Kowalski · Due 6 Nov 2026" */
export function findingFacts({ severity, ownerName, dueDate }: Finding): string {
  return dotted(
    `${SEVERITY_LABELS[severity]} severity`,
    `Owner ${ownerName}`,
    `Due ${describeDate(dueDate)}`,
  );
}

/** "Part 48213-B · Operator Sam", or as much of it as was given. */
export function partAndOperator({
  partNumber,
  operatorName,
}: Pick<Answer, 'partNumber' | 'operatorName'>): string {
  return dotted(partNumber && `Part ${partNumber}`, operatorName && `Operator ${operatorName}`);
}

/** JPEGs by their photos' ids. */
export type Jpegs = Map<string, Buffer>;

/** Thumbnails, which are sharp at the size printed. Photos that have not been uploaded yet are left out. */
export async function loadJpegs(tx: Knex, store: PhotoStore, ids: string[]): Promise<Jpegs> {
  const photos = await sql<{ id: string; blobKey: string }>(
    tx,
    'select id, blob_key from photos where id = any(:ids)',
    { ids },
  );
  const jpegs: Jpegs = new Map();
  for (const { id, blobKey } of photos) {
    const jpeg = await store.read(blobKey, 'thumb');
    if (jpeg) jpegs.set(id, jpeg);
  }
  return jpegs;
}

/** Prints those that were loaded, and counts the rest. */
export function photoStrip(
  photos: { id: string; caption?: string }[],
  jpegs: Jpegs,
  abreast: number,
): Content {
  const shown = photos.flatMap(({ id, caption }) => {
    const jpeg = jpegs.get(id);
    return jpeg ? { jpeg, caption } : [];
  });
  const rest = photos.length - shown.length;
  const note = rest > 0 ? `${counted(rest, 'photo')} taken but not shown here.` : null;
  return stack(pictures(shown, abreast), text(note, TYPE.meta));
}
