import { spawnSync } from 'node:child_process';
import { existsSync, mkdirSync } from 'node:fs';

import concurrently from 'concurrently';
import waitOn from 'wait-on';

import { PYTHON_BIN_DIRECTORY, ROOT_DIRECTORY } from './config.mjs';

/** Runs a command to completion in the profile's environment, and exits if it fails. */
export function runCommand(config, command, commandArguments, workingDirectory = ROOT_DIRECTORY) {
  if (!existsSync(PYTHON_BIN_DIRECTORY)) {
    console.error('server/.venv is missing. Run: poetry -C server install');
    process.exit(1);
  }
  const options = { cwd: workingDirectory, env: config.environment, stdio: 'inherit' };
  const { status, error } = spawnSync(command, commandArguments, options);
  if (error) throw error;
  if (status !== 0) process.exit(status ?? 1);
}

export function prepareDatabase(config, { shouldReset }) {
  mkdirSync(config.stateDirectory, { recursive: true });
  runCommand(config, 'python', ['-m', 'dev.stack.prepare_database', ...(shouldReset ? ['--reset'] : [])]);
  runCommand(config, 'python', ['-m', 'django', 'migrate', '--verbosity', '0']);
}

// Python tools run as modules: `poetry -C server install` gives their scripts an interpreter path relative to server/.
export function listServerCommands(config, uvicornOptions = '') {
  const address = `--host ${config.bindAddress} --port ${config.ports.api}`;
  const schedulePath = `dev/.state/${config.profileName}/beat-schedule`;
  return [
    {
      name: 'server',
      command: `python -m uvicorn config.asgi:application ${address} --lifespan off --ws-per-message-deflate false --ws-max-size 4096 --log-level warning ${uvicornOptions}`,
    },
    {
      name: 'worker',
      command:
        'python -m celery -q -A config worker --pool threads --concurrency 8 --without-mingle --without-gossip',
    },
    { name: 'beat', command: `python -m celery -q -A config beat --schedule ${schedulePath}` },
  ];
}

/** Starts `commands`. When one exits, or on Ctrl-C, all of them stop. */
export function startProcesses(config, commands) {
  return concurrently(
    commands.map((command) => ({ ...command, env: { ...config.environment, ...command.env } })),
    { cwd: ROOT_DIRECTORY, killOthersOn: ['failure', 'success'], prefixColors: ['auto'] },
  );
}

export function waitForServer(config) {
  return waitOn({ resources: [`http-get://127.0.0.1:${config.ports.api}/health`], timeout: 120_000 });
}
