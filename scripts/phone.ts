// Starts the server for the local network, and Expo's development server with an app that knows its address.
import { networkInterfaces } from 'node:os';
import { startServer } from '../backend/src/server';
import { readSettings, StartError } from '../backend/src/settings';
import { announce, runCommand, stopRequested } from '../backend/src/terminal';
import { runExpo } from './lib/project';

// A phone cannot reach the networks of containers, virtual machines and tunnels.
const VIRTUAL_NETWORK = /^(docker|br-|veth|virbr|vmnet|vbox|bridge|tun|utun|tap|wg|tailscale)/i;

/** A phone needs one address to call, which "every network" is not. */
function addressForPhones(host = ''): string {
  if (!['', '0.0.0.0', '::'].includes(host)) return host;
  const found = Object.entries(networkInterfaces())
    .flatMap(([name, addresses = []]) => (VIRTUAL_NETWORK.test(name) ? [] : addresses))
    .find(({ family, internal }) => family === 'IPv4' && !internal);
  if (!found) throw new StartError('This computer is on no local network. Join the Wi-Fi of the phone, or set HOST.');
  return found.address;
}

await runCommand(async () => {
  const settings = readSettings({ ...process.env, HOST: addressForPhones(process.env.HOST) });
  const server = await startServer(settings);
  const stopping = new AbortController();
  void stopRequested().then(() => stopping.abort());
  try {
    await announce(server, settings);
    await runExpo(['start', '--go', ...process.argv.slice(2)], {
      env: { EXPO_PUBLIC_SERVER_URL: settings.publicUrl, REACT_NATIVE_PACKAGER_HOSTNAME: settings.host },
      signal: stopping.signal,
    });
  } catch (error) {
    if (!stopping.signal.aborted) throw error;
  } finally {
    await server.close();
  }
});
