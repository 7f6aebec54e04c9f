import { REFUSALS, type LatLng } from '@multiservice/domain';
import { useState } from 'react';
import { useUiLanguage } from '../i18n';
import { useUser } from '../session';
import { useShowError } from '../ui';
import { useSetOnlineMutation } from './api';
import { useTodaysPass } from './use-todays-pass';

/** Finds where a driver is. Null calls going online off, and the finder has then said why. */
export type Locate = () => Promise<LatLng | null>;

interface OnlineSwitch {
  online: boolean;
  busy: boolean;
  /** Why the last attempt went nowhere, for as long as that holds. */
  blockedBy?: string;
  setOnline: (online: boolean) => Promise<void>;
}

export function useOnlineSwitch(locate?: Locate): OnlineSwitch {
  const language = useUiLanguage();
  const showError = useShowError();
  const { provider } = useUser();
  const { pass, needsTopUp } = useTodaysPass();
  const [send] = useSetOnlineMutation();
  const [busy, setBusy] = useState(false);
  const [triedOn, setTriedOn] = useState<string>();

  async function change(online: boolean): Promise<void> {
    const position = online && locate ? await locate() : {};
    if (position) await send({ online, ...position }).unwrap();
  }

  async function setOnline(online: boolean): Promise<void> {
    // The pass is checked before location.
    if (online && pass?.active === false) return setTriedOn(pass.date);
    setBusy(true);
    await change(online).catch(showError);
    setBusy(false);
  }

  const blocked = pass?.active === false && pass.date === triedOn;
  return {
    online: provider?.online === true,
    busy,
    blockedBy: blocked
      ? REFUSALS[needsTopUp ? 'top_up_needed' : 'pass_needed'][language]
      : undefined,
    setOnline,
  };
}
