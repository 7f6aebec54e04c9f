import type { Language } from '@multiservice/domain';
import type { CodeCourier } from '../shared/options';
import type { ServeSettings } from './settings';

const TIMEOUT_MS = 8000;

/** Each fits the 70 characters of one message with accents. */
const TEXT: Record<Language, (code: string) => string> = {
  en: (code) => `${code} is your Multi Service sign-in code. Never share it.`,
  vi: (code) => `${code} là mã đăng nhập Multi Service. Đừng chia sẻ mã này.`,
};

/** Sends codes through Kannel. The address holds the code and the password, so it is never logged. */
export const kannelCourier = (settings: ServeSettings): CodeCourier => ({
  async send(phone, code, language) {
    const url = new URL(settings.KANNEL_URL);
    const fields = {
      username: settings.KANNEL_USERNAME,
      password: settings.KANNEL_PASSWORD,
      from: settings.SMS_SENDER,
      to: phone,
      text: TEXT[language](code),
      coding: '2',
      charset: 'UTF-8',
    };
    for (const [name, value] of Object.entries(fields)) url.searchParams.set(name, value);
    const reply = await fetch(url, { redirect: 'error', signal: AbortSignal.timeout(TIMEOUT_MS) });
    const said = await reply.text();
    // "3: Queued for later delivery" is also a 202, and means that the carrier link is down.
    if (reply.status === 202 && said.startsWith('0:')) return;
    const cause = reply.status === 202 ? 'KANNEL_LINK_DOWN' : `KANNEL_${reply.status}`;
    throw Object.assign(new Error('Kannel did not send the message'), { code: cause });
  },
});
