import { spawn } from 'node:child_process';
import { randomBytes } from 'node:crypto';
import { once } from 'node:events';
import { createServer } from 'node:net';
import path from 'node:path';
import { listeningPort } from '../../dev/server/ports';

const ROOT = path.join(__dirname, '../..');

export const DEV_ENTRY = 'dev/server/main.ts';

export function newDatabaseName() {
  return `tierwalk_test_${randomBytes(6).toString('hex')}`;
}

export async function freePort() {
  const probe = createServer().listen(0, '127.0.0.1');
  const port = await listeningPort(probe);
  await once(probe.close(), 'close');
  return port;
}

/** Runs an entry point as a process of its own, on a free port. It rejects with the output of one that does not start. */
export async function startProcess(entry: string, settings: Record<string, string | undefined>) {
  const env = { ...process.env, PORT: String(await freePort()), ...settings };
  const loader = entry.endsWith('.ts') ? ['--import', 'tsx'] : [];
  const child = spawn(process.execPath, [...loader, entry], { cwd: ROOT, env });
  const exitCode = once(child, 'close').then(([code]) => code as number | null);
  let output = '';

  await new Promise((resolve, reject) => {
    for (const stream of [child.stdout, child.stderr])
      stream.setEncoding('utf8').on('data', (text) => {
        output += text;
        if (text.includes('Tierwalk is running')) resolve(null);
      });
    exitCode.then((code) => reject(new Error(`Exit code ${code}: ${output}`)), reject);
  });
  return {
    url: `http://127.0.0.1:${env.PORT}`,
    pid: child.pid!,
    output: () => output,
    /** Resolves with the exit code. */
    stop(signal: NodeJS.Signals = 'SIGTERM') {
      child.kill(signal);
      return exitCode;
    },
  };
}

export type ServerProcess = Awaited<ReturnType<typeof startProcess>>;
