import querystring from 'node:querystring';
import { describe, expect, it } from 'vitest';
import { createKannelGateway } from '../../src/gateways/kannelGateway.js';
import { formatSignInSms } from '../../src/texts/smsTexts.js';
import { startKannel } from './kannelProcesses.js';

const MESSAGE = { phoneE164: '+79171234567', text: formatSignInSms('482915') };

function createGateway(kannel, password = 'secret') {
  const url = `${kannel.sendSmsUrl}?username=kuzovok&password=${password}&from=Kuzovok`;
  return createKannelGateway({ url, timeoutMs: 30_000 });
}

// fakesmsc prints the message as percent-encoded UTF-16BE.
async function waitForMessage(smsCentre) {
  const [, sender, phoneE164, encodedText] = await smsCentre.waitForOutput(
    /Got message \d+: <(\S+) (\S+) ucs-2 (\S+)>/,
  );
  const bytes = querystring.unescapeBuffer(encodedText.replaceAll('+', ' '));
  return { sender, phoneE164, text: new TextDecoder('utf-16be').decode(bytes) };
}

describe('Kannel gateway against Kannel', () => {
  it('delivers a Cyrillic sign-in code intact', async () => {
    const kannel = await startKannel();
    const smsCentre = await kannel.connectSmsCentre();

    await createGateway(kannel).sendSms(MESSAGE);

    expect(await waitForMessage(smsCentre)).toEqual({ sender: 'Kuzovok', ...MESSAGE });
  });

  it('delivers a code that was queued while the SMS centre was offline', async () => {
    const kannel = await startKannel();
    await createGateway(kannel).sendSms(MESSAGE);

    const smsCentre = await kannel.connectSmsCentre();

    expect(await waitForMessage(smsCentre)).toMatchObject(MESSAGE);
  });

  it('rejects when the password is wrong', async () => {
    const gateway = createGateway(await startKannel(), 'mistyped');

    await expect(gateway.sendSms(MESSAGE)).rejects.toThrow('403: wrong username or password');
  });
});
