// The Caddyfile of `deploy/`, on loopback and with a certificate authority that nothing else trusts.
import { readFileSync, writeFileSync } from 'node:fs';
import { request } from 'node:https';
import { join } from 'node:path';
import { buffer } from 'node:stream/consumers';
import { expect } from 'vitest';
import { eventually, launch, temporaryFolder } from '.';
import { freePort } from '../../testing';

const TEST_OPTIONS = `{
admin off
local_certs
skip_install_trust
auto_https disable_redirects
default_bind 127.0.0.1`;

/** Node's own `fetch` takes no certificate authority. */
export const fetchTrusting = (ca: Buffer) => async (url: string, init?: RequestInit) => {
  const sent = new Request(url, init);
  const body = Buffer.from(await sent.arrayBuffer());
  const options = { ca, family: 4, method: sent.method, headers: Object.fromEntries(sent.headers) };
  return new Promise<Response>((resolve, reject) =>
    request(url, options, (reply) =>
      buffer(reply).then(
        (bytes) =>
          resolve(
            new Response(bytes, {
              status: reply.statusCode,
              headers: reply.headers as Record<string, string>,
            }),
          ),
        reject,
      ),
    )
      .on('error', reject)
      .end(body),
  );
};

export async function startCaddy(ports: number[]) {
  const folder = temporaryFolder();
  const url = `https://localhost:${await freePort()}`;
  const shipped = readFileSync(new URL('../../../../deploy/Caddyfile', import.meta.url), 'utf8');
  writeFileSync(join(folder, 'Caddyfile'), shipped.replace(/^\{/, TEST_OPTIONS));
  const caddy = launch(
    'caddy',
    ['run', '--adapter', 'caddyfile', '--config', join(folder, 'Caddyfile')],
    {
      HOME: folder,
      XDG_DATA_HOME: folder,
      SITE: url,
      SERVERS: ports.map((port) => `127.0.0.1:${port}`).join(' '),
    },
  );
  await caddy.says(/certificate obtained successfully/);
  const ca = readFileSync(join(folder, 'caddy/pki/authorities/local/root.crt'));
  await eventually(async () => expect((await fetchTrusting(ca)(`${url}/health`)).status).toBe(200));
  return { url, ca };
}
