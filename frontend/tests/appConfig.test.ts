import { expect, it } from '@jest/globals';
import { execFileSync } from 'node:child_process';
import path from 'node:path';
import { Platform } from 'react-native';

/** The manifest or property lists that `expo prebuild` would write for this platform. */
function nativeSettings(serverUrl) {
  const command = [require.resolve('expo/bin/cli'), 'config', '--type', 'introspect', '--json'];
  const env = { PATH: process.env.PATH, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', EXPO_PUBLIC_SERVER_URL: serverUrl };
  const config = execFileSync(process.execPath, command, { cwd: path.join(__dirname, '..'), env });
  const { extra, _internal } = JSON.parse(config);
  expect(extra).toEqual({ serverUrl });
  return _internal.modResults[Platform.OS];
}

if (Platform.OS === 'ios') {
  it('asks iOS for the camera and no remote push, and for the local network where the server is plain http', () => {
    const { infoPlist, entitlements } = nativeSettings('http://127.0.0.1:4000');
    const reasons = Object.keys(infoPlist).filter((key) => key.endsWith('UsageDescription'));
    expect(reasons.sort()).toEqual(['NSCameraUsageDescription', 'NSLocalNetworkUsageDescription']);
    expect(infoPlist.NSCameraUsageDescription).toMatch(/VIN/);
    expect(infoPlist.CFBundleURLTypes[0].CFBundleURLSchemes).toContain('lotkeeper');
    expect(infoPlist.UIApplicationSceneManifest).toBeDefined();
    expect(entitlements).toEqual({});
  });
} else {
  it.each([
    ['http://127.0.0.1:4000', 'true'],
    ['https://127.0.0.1:4000', undefined],
  ])('asks Android for only what it uses, with the server at %s', (serverUrl, plainHttp) => {
    const { manifest } = nativeSettings(serverUrl).manifest;
    const kept = manifest['uses-permission'].filter(({ $ }) => $['tools:node'] !== 'remove');
    const names = kept.map(({ $ }) => $['android:name'].split('.').at(-1));
    expect(names.sort()).toEqual(['CAMERA', 'INTERNET', 'VIBRATE']);
    expect(manifest.application[0].$['android:usesCleartextTraffic']).toBe(plainHttp);
  });
}
