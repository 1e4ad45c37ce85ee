import { existsSync } from 'node:fs';
import path from 'node:path';

if (existsSync('.env')) process.loadEnvFile('.env');

export const SERVER_PORT = Number(process.env.E2E_PORT ?? 8100);
/** The address of a running installation. If it is set, Playwright starts no server. */
export const EXTERNAL_URL = process.env.E2E_BASE_URL;
export const BASE_URL = EXTERNAL_URL ?? `http://127.0.0.1:${SERVER_PORT}`;
/** Makes `captureScreen` also run axe and capture each screen with large text, at 320 in German and at 1280. */
export const IS_SCREENSHOT_AUDIT = Boolean(process.env.SCREENSHOT_AUDIT);
// With its default font hinting, the headless shell spaces letters unevenly.
export const CHROMIUM_ARGUMENTS = ['--disable-gpu', '--disable-quic', '--font-render-hinting=none'];

/** The headless shell opens no browser window for a context, and needs about half the CPU time. */
const CHROMIUM_NAMES = ['chromium-headless-shell', 'chromium', 'chromium-browser', 'google-chrome'];

export function findChromium(): string {
  const directories = (process.env.PATH ?? '').split(path.delimiter);
  const candidates = CHROMIUM_NAMES.flatMap((name) => directories.map((directory) => path.join(directory, name)));
  const executablePath = process.env.CHROMIUM_PATH ?? candidates.find((candidate) => existsSync(candidate));
  if (!executablePath) throw new Error('Chromium is not on PATH. Install it, or set CHROMIUM_PATH in .env.');
  return executablePath;
}
