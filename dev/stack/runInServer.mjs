// Runs a Python tool in server/ with the development settings: node dev/stack/runInServer.mjs pytest
import { createStackConfig, SERVER_DIRECTORY } from './config.mjs';
import { runCommand } from './processes.mjs';

const [command, ...commandArguments] = process.argv.slice(2);
const profileName = command === 'pytest' ? 'unit' : 'dev';
runCommand(createStackConfig(profileName), command, commandArguments, SERVER_DIRECTORY);
