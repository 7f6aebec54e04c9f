import { existsSync } from 'node:fs';
import { assemble } from '../assemble';
import { WEB_DIR } from '../shared/http/web-app';
import type { ServerOptions } from '../shared/options';
import type { Server } from '../shared/server';
import { kannelCourier } from './kannel';
import type { ServeSettings } from './settings';

function optionsOf(settings: ServeSettings): ServerOptions {
  const { TLS_CERT_FILE: cert, TLS_KEY_FILE: key } = settings;
  const { CALL_POOL: pool, CALL_SWITCH_SECRET: switchSecret } = settings;
  return {
    database: { url: settings.DATABASE_URL },
    dataDir: settings.DATA_DIR,
    codes: kannelCourier(settings),
    bank: {
      bankName: settings.BANK_NAME,
      bin: settings.BANK_BIN,
      accountNumber: settings.BANK_ACCOUNT_NUMBER,
      accountName: settings.BANK_ACCOUNT_NAME,
    },
    calls: pool && switchSecret ? { pool, switchSecret } : undefined,
    tls: cert && key ? { cert, key } : undefined,
    trustProxy: settings.TRUST_PROXY,
    mapDataDir: settings.MAP_DATA_DIR,
    webDir: existsSync(WEB_DIR) ? WEB_DIR : undefined,
    logLevel: settings.LOG_LEVEL,
  };
}

/** Starts the real server. */
export async function serve(settings: ServeSettings): Promise<{ server: Server; url: string }> {
  const server = await assemble(optionsOf(settings));
  try {
    if (server.installation.holdsDemoData)
      throw new Error(
        'DATABASE_URL names a database that holds demo data, where anyone could sign in with the fixed code. Use a new one.',
      );
    if (!server.options.webDir) server.log.warn('no web build, so only the API is served');
    const url = await server.listen(settings.PORT, settings.HOST);
    server.log.info({ url, mapData: server.mapData }, 'listening');
    return { server, url };
  } catch (error) {
    await server.close();
    throw error;
  }
}
