// `npm run dev`: the dev server, then Expo. When either ends, so does the other.
import { type ChildProcess, fork, spawn } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';
import { setTimeout } from 'node:timers/promises';
import express from 'express';
import { exitWith, StartError } from '../../server/src/runtime/lifecycle';
import { listen } from '../../server/src/runtime/listen';
import { type DevSettings, readDevSettings } from './settings';

const children: ChildProcess[] = [];

function stopAll(): void {
  for (const child of children) child.kill();
}

function supervised(child: ChildProcess): ChildProcess {
  children.push(child);
  return child.on('exit', (code) => {
    process.exitCode ||= code ?? 0;
    stopAll();
  });
}

/** Expo would move to another port, and the links in mail would then lead nowhere. */
async function requireFreeExpoPort(port: number): Promise<void> {
  const probe = await listen(express(), { host: '127.0.0.1', port }).catch(() => {
    throw new StartError(
      `Port ${port} is in use. Stop the program that holds it, or set EXPO_PORT to another.`,
    );
  });
  await probe.stop();
}

function startApi({ LAN_HOST = 'localhost', EXPO_PORT }: DevSettings): ChildProcess {
  return fork(path.join(__dirname, 'main.ts'), {
    env: { APP_URL: `http://${LAN_HOST}:${EXPO_PORT}`, ...process.env },
  });
}

function startExpo({ LAN_HOST, EXPO_PORT, apiUrl }: DevSettings): ChildProcess {
  const command = ['start', '--port', String(EXPO_PORT), '--host', LAN_HOST ? 'lan' : 'localhost'];
  // Expo listens on "localhost" but sends simulators to 127.0.0.1.
  return spawn(
    process.execPath,
    ['--dns-result-order=ipv4first', require.resolve('expo/bin/cli'), ...command],
    {
      cwd: path.join(__dirname, '..'),
      stdio: 'inherit',
      env: {
        EXPO_OFFLINE: '1',
        EXPO_NO_TELEMETRY: '1',
        // Keeps Expo from downloading its desktop debugger.
        EXPO_UNSTABLE_HEADLESS: '1',
        REACT_NATIVE_PACKAGER_HOSTNAME: LAN_HOST,
        ...process.env,
        EXPO_PUBLIC_SERVER_URL: apiUrl,
      },
    },
  );
}

/** The wait keeps no process alive, so it ends if Expo does. */
async function untilExpoAnswers(port: number): Promise<void> {
  while (!(await fetch(`http://127.0.0.1:${port}/status`).catch(() => false)))
    await setTimeout(250, null, { ref: false });
}

async function start(): Promise<void> {
  const settings = readDevSettings();
  await requireFreeExpoPort(settings.EXPO_PORT);
  process.on('SIGINT', stopAll).on('SIGTERM', stopAll).on('SIGHUP', stopAll);
  const [welcome] = await once(supervised(startApi(settings)), 'message');
  supervised(startExpo(settings));
  await untilExpoAnswers(settings.EXPO_PORT);
  console.log(welcome);
}

start().catch(exitWith);
