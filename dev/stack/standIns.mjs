import { startGateway } from '../gateway/server.mjs';
import { startIdentityProviders } from '../identity/server.mjs';
import { startMailbox } from '../mailbox/server.mjs';

/** Starts the stand-ins in this process, and returns the gateway's state. */
export async function startStandIns(config) {
  startMailbox(config);
  await startIdentityProviders(config);
  return startGateway(config);
}
