import { resolveApiUrl } from './resolveApiUrl';

describe('in a development build', () => {
  it.each([
    ['ios', undefined, 'http://localhost:3000'],
    ['android', undefined, 'http://10.0.2.2:3000'],
    ['android', '', 'http://10.0.2.2:3000'],
  ])('defaults to the host computer on %s for %j', (platform, configuredUrl, expectedUrl) => {
    expect(resolveApiUrl({ configuredUrl, isRelease: false, platform })).toBe(expectedUrl);
  });

  it('accepts an HTTP URL', () => {
    const apiUrl = resolveApiUrl({ configuredUrl: 'http://192.0.2.7:3000', isRelease: false });

    expect(apiUrl).toBe('http://192.0.2.7:3000');
  });

  it('refuses a URL without a scheme', () => {
    expect(() => resolveApiUrl({ configuredUrl: '192.0.2.7:3000', isRelease: false })).toThrow(
      'EXPO_PUBLIC_API_URL must start with https:// or http:// in a development build, but is "192.0.2.7:3000"',
    );
  });
});

describe('in a release build', () => {
  it.each(['https://api.example.com', 'https://api.example.com/', ' https://api.example.com\r'])(
    'normalizes %j',
    (configuredUrl) => {
      expect(resolveApiUrl({ configuredUrl, isRelease: true })).toBe('https://api.example.com');
    },
  );

  it.each([undefined, '', 'http://api.example.com', 'api.example.com', 'https://'])(
    'refuses %j',
    (configuredUrl) => {
      expect(() => resolveApiUrl({ configuredUrl, isRelease: true, platform: 'ios' })).toThrow(
        'EXPO_PUBLIC_API_URL must start with https:// in a release build',
      );
    },
  );
});
