// `npm run dev`: the server, the worker, the stand-ins and Expo.
import { spawn } from 'node:child_process';
import { networkInterfaces } from 'node:os';

import { startCustomerTimer } from './gateway/customerTimer.mjs';
import { createStackConfig, readJsonFile, ROOT_DIRECTORY } from './stack/config.mjs';
import {
  listServerCommands,
  prepareDatabase,
  runCommand,
  startProcesses,
  waitForServer,
} from './stack/processes.mjs';
import { startStandIns } from './stack/standIns.mjs';

function findLanAddress() {
  const addresses = Object.values(networkInterfaces()).flat();
  return addresses.find(({ family, internal }) => family === 'IPv4' && !internal)?.address;
}

function printSummary({ ports, urls }, studios) {
  const logins = Object.values(studios).flatMap((studio) =>
    studio.members.map(({ email, role }) => `  ${email.padEnd(28)}${role.padEnd(8)}${studio.name}`),
  );
  console.log(`
Foyer is running. Ctrl-C stops everything.

  App in a browser    http://localhost:${ports.app}
  App on a phone      ${urls.app.replace('http', 'exp')}
  Chat as a customer  ${urls.gateway}
  Mailbox             ${urls.mailbox}
  API                 ${urls.api}

Test logins (the sign-in code arrives in the mailbox):
${logins.join('\n')}
`);
}

const config = createStackConfig('dev', process.env.FOYER_HOST ?? findLanAddress());
const studios = readJsonFile('dev/seed/studios.json');

prepareDatabase(config, { shouldReset: process.argv.includes('--reset') });
runCommand(config, 'python', ['-m', 'dev.seed']);
const gateway = await startStandIns(config);
const server = startProcesses(
  config,
  listServerCommands(config, '--reload --reload-dir server/apps --reload-dir server/config'),
);
server.result.catch(() => {}).then(() => process.exit());

await waitForServer(config);
startCustomerTimer(gateway, studios.busy.id);
printSummary(config, studios);

// Expo keeps the terminal, for its QR code and keyboard shortcuts.
const expo = spawn('expo', ['start', 'dev', '--port', String(config.ports.app)], {
  cwd: ROOT_DIRECTORY,
  env: { ...process.env, REACT_NATIVE_PACKAGER_HOSTNAME: config.host },
  stdio: 'inherit',
});
expo.on('exit', () => server.commands.forEach((command) => command.kill()));
process.on('exit', () => expo.kill());
