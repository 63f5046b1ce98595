// 10.0.2.2 is the Android emulator's alias for the host's loopback interface.
const DEVELOPMENT_API_URLS = { ios: 'http://localhost:3000', android: 'http://10.0.2.2:3000' };

/**
 * Returns the server's base URL, without a trailing slash. A release build has no default and
 * requires HTTPS, because every request carries the session token.
 * @param {{ configuredUrl?: string, isRelease: boolean, platform?: 'ios' | 'android' }} options
 * @returns {string}
 * @throws {Error} When `configuredUrl` is not usable in this kind of build.
 */
export function resolveApiUrl({ configuredUrl = '', isRelease, platform }) {
  const apiUrl = configuredUrl.trim().replace(/\/+$/, '');
  if (apiUrl === '' && !isRelease) {
    return DEVELOPMENT_API_URLS[platform];
  }

  const allowedPrefixes = isRelease ? ['https://'] : ['https://', 'http://'];
  if (!allowedPrefixes.some((prefix) => apiUrl.startsWith(prefix))) {
    throw new Error(
      `EXPO_PUBLIC_API_URL must start with ${allowedPrefixes.join(' or ')} in a ` +
        `${isRelease ? 'release' : 'development'} build, but is "${configuredUrl}"`,
    );
  }
  return apiUrl;
}
