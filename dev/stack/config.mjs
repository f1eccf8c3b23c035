import { readFileSync } from 'node:fs';
import path from 'node:path';
import { fileURLToPath } from 'node:url';

import { createIdentityEnvironment } from '../identity/environment.mjs';

export const ROOT_DIRECTORY = fileURLToPath(new URL('../..', import.meta.url));
export const SERVER_DIRECTORY = path.join(ROOT_DIRECTORY, 'server');
export const PYTHON_BIN_DIRECTORY = path.join(SERVER_DIRECTORY, '.venv', 'bin');

export function readJsonFile(relativePath) {
  return JSON.parse(readFileSync(path.join(ROOT_DIRECTORY, relativePath), 'utf8'));
}

// Each profile has its own ports, PostgreSQL database and Redis database, so they can run side by side.
const PROFILES = {
  dev: { portOffset: 0, databaseSuffix: '', redisDatabase: 0 },
  e2e: { portOffset: 10, databaseSuffix: '_e2e', redisDatabase: 1 },
  benchmark: { portOffset: 20, databaseSuffix: '_benchmark', redisDatabase: 2 },
  unit: { portOffset: 30, databaseSuffix: '', redisDatabase: 3 },
};

function mapValues(object, transformValue) {
  return Object.fromEntries(Object.entries(object).map(([key, value]) => [key, transformValue(value)]));
}

/** Returns the addresses of one profile and the environment variables of its processes. */
export function createStackConfig(profileName, host = 'localhost') {
  const profile = PROFILES[profileName];
  const basePort = Number(process.env.FOYER_BASE_PORT ?? 8000) + profile.portOffset;
  const ports = mapValues(readJsonFile('dev/stack/ports.json'), (offset) => basePort + offset);
  const urls = mapValues(ports, (port) => `http://${host}:${port}`);
  const stateDirectory = path.join(ROOT_DIRECTORY, 'dev', '.state', profileName);

  const databaseUrl = new URL(process.env.DATABASE_URL ?? 'postgres://127.0.0.1:5432/foyer');
  databaseUrl.pathname += profile.databaseSuffix;
  const redisUrl = new URL(process.env.REDIS_URL ?? 'redis://127.0.0.1:6379');
  redisUrl.pathname = `/${profile.redisDatabase}`;

  const environment = {
    ...process.env,
    PATH: [PYTHON_BIN_DIRECTORY, process.env.PATH].join(path.delimiter),
    PYTHONPATH: [SERVER_DIRECTORY, ROOT_DIRECTORY].join(path.delimiter),
    PYTHONUNBUFFERED: '1',
    DJANGO_SETTINGS_MODULE: 'config.settings',
    DATABASE_URL: databaseUrl.href,
    REDIS_URL: redisUrl.href,
    SECRET_KEY: 'development-only-secret-key-0123456789-abcdefghijklmnopqrstuvwxyz',
    PUBLIC_URL: urls.api,
    ALLOWED_HOSTS: `${host},localhost,127.0.0.1`,
    CORS_ALLOWED_ORIGINS: `${urls.app},http://localhost:${ports.app}`,
    EMAIL_URL: `smtp://127.0.0.1:${ports.smtp}`,
    GATEWAY_URL: `http://127.0.0.1:${ports.gateway}`,
    GATEWAY_API_KEY: 'development-gateway-key',
    GATEWAY_WEBHOOK_SECRET: `whsec_${btoa('development-webhook-secret')}`,
    MEDIA_ROOT: path.join(stateDirectory, 'media'),
    ...createIdentityEnvironment({ urls, ports }),
  };
  // Only the dev profile is reachable from a phone.
  const bindAddress = profileName === 'dev' && host !== 'localhost' ? '0.0.0.0' : '127.0.0.1';
  return { profileName, host, bindAddress, ports, urls, stateDirectory, environment };
}
