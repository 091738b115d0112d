import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import type { ApiClient } from './client';

export const samplePath = (name: string) =>
  join(__dirname, '../../server/src/features/imports/fixtures', name);
export const sample = (name: string) => readFileSync(samplePath(name));

const upload =
  (path: string) =>
  (
    admin: ApiClient,
    content: string | Uint8Array,
    { name = 'questions.csv', ...options }: Record<string, any> = {},
  ) => {
    const form = new FormData();
    if (Object.keys(options).length > 0) form.set('options', JSON.stringify(options));
    form.set('file', new Blob([content as BlobPart]), name);
    return admin.send('POST', path, form);
  };

export const previewFile = upload('/imports/questions/preview');
export const importFile = upload('/imports/questions');
