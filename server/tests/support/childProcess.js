import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createServer } from 'node:net';
import { onTestFinished, vi } from 'vitest';
import { WAIT_TIMEOUT_MS } from './timeouts.js';

/**
 * @typedef {object} ChildProcess
 * @property {(pattern: RegExp) => Promise<RegExpMatchArray>} waitForOutput
 * @property {() => string} getOutput
 * @property {() => Promise<number | null>} waitForExit Resolves to null if a signal ended it.
 * @property {(signal?: string) => Promise<number | null>} stop Sends SIGKILL by default.
 */

/**
 * Runs a program until the current test ends, and collects its stdout and stderr.
 * @param {string} command
 * @param {string[]} args
 * @param {import('node:child_process').SpawnOptions} [options]
 * @returns {Promise<ChildProcess>}
 */
export async function startProcess(command, args, options) {
  const child = spawn(command, args, options);
  let output = '';
  for (const stream of [child.stdout, child.stderr]) {
    stream.setEncoding('utf8').on('data', (chunk) => (output += chunk));
  }
  await once(child, 'spawn');
  const exitCodePromise = once(child, 'close').then(([exitCode]) => exitCode);

  function waitForOutput(pattern) {
    return vi.waitFor(() => {
      const match = output.match(pattern);
      if (!match) throw new Error(`${command} did not print ${pattern}. Output:\n${output}`);
      return match;
    }, WAIT_TIMEOUT_MS);
  }

  function stop(signal = 'SIGKILL') {
    child.kill(signal);
    return exitCodePromise;
  }

  onTestFinished(() => stop());
  return { waitForOutput, stop, waitForExit: () => exitCodePromise, getOutput: () => output };
}

/**
 * Returns distinct loopback ports that are free now, for programs that cannot listen on port 0.
 * @param {number} portCount
 * @returns {Promise<number[]>}
 */
export async function findFreePorts(portCount) {
  const servers = Array.from({ length: portCount }, () => createServer().listen(0, '127.0.0.1'));
  await Promise.all(servers.map((server) => once(server, 'listening')));
  const ports = servers.map((server) => server.address().port);
  await Promise.all(servers.map((server) => once(server.close(), 'close')));
  return ports;
}
