import { expect } from '@playwright/test';
import { spawn } from 'node:child_process';
import { randomBytes } from 'node:crypto';
import { once } from 'node:events';
import { mkdtempSync, readdirSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

/** The address in `build:test-web`. */
export const STUDIO_URL = 'http://127.0.0.1:18791';

/** Starts a temporary Redis, and `npm run studio` with the real model. */
export async function startStudioServer(allowedOrigin: string) {
  const directory = mkdtempSync(path.join(tmpdir(), 'studio-'));
  const socketPath = path.join(directory, 'redis.sock');
  const dataDirectory = path.join(directory, 'jobs');
  const env = {
    ...process.env,
    STUDIO_REDIS_URL: `unix://${socketPath}`,
    STUDIO_SECRET: randomBytes(32).toString('hex'),
    STUDIO_DATA_DIR: dataDirectory,
    STUDIO_PORT: new URL(STUDIO_URL).port,
    STUDIO_ALLOWED_ORIGINS: allowedOrigin,
  };
  const options = { detached: true, stdio: 'ignore', env };
  const redis = spawn('redis-server', ['--port', '0', '--unixsocket', socketPath, '--save', ''], options);
  const studio = spawn('npm', ['run', 'studio'], options);

  async function stopServer() {
    for (const child of [studio, redis].filter(({ exitCode }) => exitCode === null)) {
      process.kill(-child.pid, 'SIGKILL');
      await once(child, 'exit');
    }
    rmSync(directory, { recursive: true });
  }

  const getHealthStatus = () =>
    fetch(`${STUDIO_URL}/health`).then(
      ({ status }) => status,
      () => null,
    );
  return {
    stopServer,
    waitUntilHealthy: () => expect.poll(getHealthStatus, { timeout: 80_000 }).toBe(200),
    listJobFiles: () =>
      readdirSync(dataDirectory, { recursive: true, withFileTypes: true }).filter((entry) => entry.isFile()),
  };
}
