import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { fetch } from 'expo/fetch';
import { Platform } from 'react-native';
import type { AppServices } from './appServices';
import { createHttp, type Fetch } from './http';

export interface DownloadRequest {
  url: string;
  params?: object;
  /** With its extension, from which the system tells the file's type. */
  fileName: string;
}

export interface DownloadProgress {
  bytes: number;
  /** Unknown while the server is still writing the file. */
  totalBytes: number | null;
}

type Bytes = Uint8Array<ArrayBuffer>;

const TIMEOUT_MS = 10 * 60_000;
const LINK_LIFE_MS = 60_000;

async function readCounting(
  body: ReadableStream<Bytes> | null,
  onBytes: (bytes: number) => void,
): Promise<ArrayBuffer> {
  const reader = body?.getReader();
  const chunks: [Bytes, number][] = [];
  let size = 0;
  for (let read = await reader?.read(); read && !read.done; read = await reader?.read()) {
    chunks.push([read.value, size]);
    onBytes((size += read.value.length));
  }
  const whole = new Uint8Array(size);
  for (const [chunk, offset] of chunks) whole.set(chunk, offset);
  return whole.buffer;
}

/** Expo's fetch, because React Native's own hands a reply over only once it is whole. */
const reportingFetch =
  (onProgress: (progress: DownloadProgress) => void): Fetch =>
  async (url, { headers, signal }) => {
    const response = await fetch(url, { headers, signal: signal ?? undefined });
    const totalBytes = Number(response.headers.get('Content-Length')) || null;
    return {
      status: response.status,
      headers: response.headers,
      json: () => response.json(),
      arrayBuffer: () => readCounting(response.body, (bytes) => onProgress({ bytes, totalBytes })),
    };
  };

function saveInBrowser(fileName: string, bytes: Bytes): void {
  const href = URL.createObjectURL(new Blob([bytes]));
  Object.assign(document.createElement('a'), { href, download: fileName }).click();
  setTimeout(() => URL.revokeObjectURL(href), LINK_LIFE_MS);
}

async function shareFromDevice(fileName: string, bytes: Bytes): Promise<void> {
  const file = new File(Paths.cache, fileName.replace(/[^\p{L}\p{N}._-]+/gu, '-'));
  file.write(bytes);
  await shareAsync(file.uri);
}

/** Fetches a file from the server. A browser saves it, and a phone offers it in the share sheet. */
export async function download(
  { serverUrl, clock }: AppServices,
  token: string | undefined,
  { fileName, ...request }: DownloadRequest,
  onProgress: (progress: DownloadProgress) => void,
): Promise<void> {
  const http = createHttp(serverUrl, reportingFetch(onProgress), clock);
  const bytes = await http<Bytes>({ ...request, bytes: true, timeoutMs: TIMEOUT_MS }, token);
  if (Platform.OS === 'web') saveInBrowser(fileName, bytes);
  else await shareFromDevice(fileName, bytes);
}
