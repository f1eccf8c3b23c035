// The stack that Playwright tests, on a database that is emptied at each start. The app's port opens last.
import waitOn from 'wait-on';

import { createStackConfig } from './config.mjs';
import { listServerCommands, prepareDatabase, startProcesses, waitForServer } from './processes.mjs';
import { startStandIns } from './standIns.mjs';
import { exportWebPreview, serveWebPreview } from './webPreview.mjs';

const config = createStackConfig('e2e');

prepareDatabase(config, { shouldReset: true });
exportWebPreview(config);
await startStandIns(config);
const { result } = startProcesses(config, [
  ...listServerCommands(config),
  { name: 'fixtures', command: `python -m dev.stack.fixture_server ${config.ports.fixtures}` },
]);
result.catch(() => {}).then(() => process.exit());

await waitForServer(config);
await waitOn({ resources: [`tcp:127.0.0.1:${config.ports.fixtures}`], timeout: 60_000 });
serveWebPreview(config);
