import { afterEach, expect, test, vi } from 'vitest';

afterEach(() => vi.unstubAllEnvs());

async function loadAppConfig(version, buildIndex = '') {
  vi.resetModules();
  vi.doMock('../../mobile/package.json', () => ({ default: { version } }));
  vi.stubEnv('BUILD_INDEX', buildIndex);
  return (await import('../../mobile/app.config')).default;
}

test.each([
  ['1.2.0', '', 1_020_000],
  ['1.2.0', '3', 1_020_003],
  ['1.2.1', '', 1_020_100],
  ['1.10.0', '', 1_100_000],
])('version %s with BUILD_INDEX=%s has the build number %i in both stores', async (version, buildIndex, expected) => {
  expect(await loadAppConfig(version, buildIndex)).toMatchObject({
    version,
    android: { versionCode: expected },
    ios: { buildNumber: String(expected) },
  });
});

test.each(['100', '-1', 'two'])('BUILD_INDEX=%s is refused', async (buildIndex) => {
  await expect(loadAppConfig('1.2.0', buildIndex)).rejects.toThrow('BUILD_INDEX');
});
