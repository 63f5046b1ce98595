import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { onTestFinished } from 'vitest';
import { findFreePorts, startProcess } from '../support/childProcess.js';

// Paths in Debian's packages `kannel` and `kannel-extras`.
const BEARERBOX_PATH = '/usr/sbin/bearerbox';
const SMSBOX_PATH = '/usr/sbin/smsbox';
const FAKESMSC_PATH = '/usr/lib/kannel/test/fakesmsc';

/**
 * Runs bearerbox and smsbox on loopback until the current test ends.
 * @returns {Promise<{ sendSmsUrl: string, connectSmsCentre: () => Promise<import('../support/childProcess.js').ChildProcess> }>}
 */
export async function startKannel() {
  const [adminPort, smsboxPort, smscPort, sendSmsPort] = await findFreePorts(4);
  const directory = await mkdtemp(join(tmpdir(), 'kuzovok-kannel-'));
  const configPath = join(directory, 'kannel.conf');
  await writeFile(configPath, buildConfig({ adminPort, smsboxPort, smscPort, sendSmsPort }));
  onTestFinished(() => rm(directory, { recursive: true }));

  async function startProgram(path, args, readyPattern) {
    const program = await startProcess(path, args, { cwd: directory });
    await program.waitForOutput(readyPattern);
    return program;
  }

  function connectSmsCentre() {
    // `-m 0` sends no incoming message, but the message argument is still required.
    const args = ['-H', '127.0.0.1', '-r', String(smscPort), '-m', '0', '1 2 text unused'];
    return startProgram(FAKESMSC_PATH, args, /fakesmsc starting/);
  }

  await startProgram(BEARERBOX_PATH, [configPath], /Start-up done/);
  await startProgram(SMSBOX_PATH, [configPath], /Connected to bearerbox/);
  return { sendSmsUrl: `http://127.0.0.1:${sendSmsPort}/cgi-bin/sendsms`, connectSmsCentre };
}

function buildConfig({ adminPort, smsboxPort, smscPort, sendSmsPort }) {
  return `
group = core
admin-interface = 127.0.0.1
admin-port = ${adminPort}
admin-password = unused
smsbox-interface = 127.0.0.1
smsbox-port = ${smsboxPort}

group = smsc
smsc = fake
our-host = 127.0.0.1
port = ${smscPort}
connect-allow-ip = 127.0.0.1

group = smsbox
bearerbox-host = 127.0.0.1
sendsms-interface = 127.0.0.1
sendsms-port = ${sendSmsPort}

group = sendsms-user
username = kuzovok
password = secret
`;
}
