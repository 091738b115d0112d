import { SERVER_TIME_HEADER } from '@tierwalk/domain';
import { fetch } from 'expo/fetch';
import { NOW } from '../device/testDevice';

export function fileInPieces(...pieces: Uint8Array[]) {
  const read = async () => ({ done: pieces.length === 0, value: pieces.shift() });
  return { status: 200, body: { getReader: () => ({ read }) } };
}

export function answerDownloads(reply: object, afterMs = 0) {
  const headers = new Headers({ [SERVER_TIME_HEADER]: NOW });
  jest
    .mocked(fetch)
    .mockImplementation(
      () => new Promise<any>((resolve) => setTimeout(resolve, afterMs, { headers, ...reply })),
    );
}
