import type { Readable } from 'node:stream';
import { pipeline } from 'node:stream/promises';
import type { Response } from 'express';

interface File {
  type: string;
  /** With a name, a browser saves the file instead of showing it. */
  name?: string;
  body: Buffer | Readable;
}

/** A stalled reader would hold the stream's transaction, and its connection, for good. */
const STALL_LIMIT = 60_000;

/** A cancelled download is no fault of the server's. */
function unlessReaderLeft(error: NodeJS.ErrnoException): void {
  if (error.code !== 'ERR_STREAM_PREMATURE_CLOSE') throw error;
}

/** A reply that is a file. A stream may read from the route's transaction, which ends with it. */
export class Download {
  constructor(private readonly file: File) {}

  get streams(): boolean {
    return !Buffer.isBuffer(this.file.body);
  }

  async sendTo(response: Response): Promise<void> {
    const { type, name, body } = this.file;
    if (name) response.attachment(name);
    response.type(type);
    if (Buffer.isBuffer(body)) response.send(body);
    else await pipeline(body, response.setTimeout(STALL_LIMIT)).catch(unlessReaderLeft);
  }
}
