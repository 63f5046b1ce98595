import which from 'which';

/** Playwright launch options. `executablePath` is null when Chromium is not installed. */
export const CHROMIUM_LAUNCH_OPTIONS = {
  executablePath: which.sync(process.env.CHROMIUM_PATH ?? 'chromium', { nothrow: true }),
  // MapLibre needs WebGL, which SwiftShader provides on a machine without a GPU.
  args: ['--enable-unsafe-swiftshader'],
};
