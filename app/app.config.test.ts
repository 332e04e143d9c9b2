import { execFile } from 'node:child_process';
import { promisify } from 'node:util';

const run = (args, settings) => {
  const env = { PATH: process.env.PATH, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', EXPO_NO_DOTENV: '1', ...settings };
  return promisify(execFile)(process.execPath, args, { cwd: __dirname, env });
};

async function entitlementsWith(settings) {
  const { stdout } = await run([require.resolve('expo/bin/cli'), 'config', '--type', 'introspect', '--json'], settings);
  return JSON.parse(stdout)._internal.modResults.ios.entitlements;
}

/** Asks the app's Metro config for a module, as the bundler does all through a build. */
const resolveWith = (settings, platform, dev) =>
  run(['-e', `require('./metro.config').resolver.resolveRequest({ dev: ${dev}, resolveRequest() {} }, 'react', '${platform}')`], settings);

const server = { EXPO_PUBLIC_API_URL: 'https://orders.example.com' };
jest.setTimeout(120_000);

test('the iOS app asks for no entitlement that a free account lacks, unless passkeys are switched on', async () => {
  expect(await entitlementsWith(server)).toEqual({});
  expect(await entitlementsWith({ ...server, IOS_PASSKEYS: 'true' })).toEqual({
    'com.apple.developer.associated-domains': ['webcredentials:orders.example.com'],
  });
});

test('a phone’s release bundle needs the server’s whole address, while a debug bundle does not', async () => {
  await expect(resolveWith({}, 'ios', false)).rejects.toThrow(/EXPO_PUBLIC_API_URL.*app\/\.env/);
  await expect(resolveWith({ EXPO_PUBLIC_API_URL: 'orders.example.com' }, 'android', false)).rejects.toThrow(/https:/);
  await expect(Promise.all([resolveWith(server, 'ios', false), resolveWith({}, 'ios', true)])).resolves.toHaveLength(2);
});
