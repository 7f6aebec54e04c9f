// Debian's Kannel, with its fake SMS centre in place of a carrier.
import { writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { expect } from 'vitest';
import { eventually, launch, SAFE_SETTINGS, temporaryFolder } from '.';
import { findProgram } from '../../../../scripts/programs.js';
import { freePort } from '../../testing';

export const FAKE_SMSC = '/usr/lib/kannel/test/fakesmsc';

const fromUcs2 = (escaped: string) =>
  Buffer.from(unescape(escaped.replaceAll('+', ' ')), 'latin1')
    .swap16()
    .toString('utf16le');

export async function startKannel() {
  const [admin, box, centre, sendsms] = await Promise.all([1, 2, 3, 4].map(freePort));
  const file = join(temporaryFolder(), 'kannel.conf');
  writeFileSync(
    file,
    `group = core
admin-port = ${admin}
admin-interface = 127.0.0.1
admin-password = admin-secret
smsbox-port = ${box}
smsbox-interface = 127.0.0.1
box-allow-ip = 127.0.0.1

group = smsc
smsc = fake
port = ${centre}
our-host = 127.0.0.1
connect-allow-ip = 127.0.0.1

group = smsbox
bearerbox-host = 127.0.0.1
sendsms-port = ${sendsms}
sendsms-interface = 127.0.0.1

group = sendsms-user
username = ${SAFE_SETTINGS.KANNEL_USERNAME}
password = ${SAFE_SETTINGS.KANNEL_PASSWORD}
`,
  );
  const statusSays = (pattern: RegExp) =>
    eventually(async () => {
      const reply = await fetch(`http://127.0.0.1:${admin}/status.txt?password=admin-secret`);
      expect(await reply.text()).toMatch(pattern);
    });
  await launch(findProgram('bearerbox')!, [file]).says(/Start-up done/);
  await statusSays(/Status: running/);
  const smsbox = launch(findProgram('smsbox')!, [file]);
  await statusSays(/smsbox:.*on-line/);
  return {
    url: `http://127.0.0.1:${sendsms}/cgi-bin/sendsms`,
    stop: smsbox.stop,
    /** Brings the carrier's link up, and gives the way to read a phone's first message. */
    async connectCarrier() {
      const carrier = launch(FAKE_SMSC, [
        '-H',
        '127.0.0.1',
        '-r',
        `${centre}`,
        '-m',
        '0',
        '1 2 text unused',
      ]);
      await statusSays(/FAKE:\d+ \(online/);
      return async (phone: string) =>
        fromUcs2((await carrier.says(new RegExp(`${phone.slice(-9)} ucs-2 (\\S+)>`)))[1]!);
    },
  };
}
