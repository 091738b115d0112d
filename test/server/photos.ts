import sharp from 'sharp';
import type { ApiClient } from './client';

/** A plain picture, for a test to add metadata to or to encode. */
export function picture(width = 800, height = 600, background = '#00529B') {
  return sharp({ create: { width, height, channels: 3, background } });
}

export function jpeg(...look: Parameters<typeof picture>): Promise<Buffer> {
  return picture(...look)
    .jpeg()
    .toBuffer();
}

/** Gives the reply, whatever its status. */
export function uploadPhoto(
  person: ApiClient,
  bytes: Buffer,
  fields: { id?: string; takenAt?: string } = {},
) {
  const form = new FormData();
  for (const [name, value] of Object.entries(fields)) form.append(name, value);
  form.append('file', new Blob([bytes], { type: 'image/jpeg' }), 'photo.jpg');
  return person.send('POST', '/photos', form);
}
