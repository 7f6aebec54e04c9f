import type { LatLng, Point } from '@multiservice/domain';
import { useRef, useState, type ReactElement } from 'react';
import { AddressPicker } from '../../../shared/address-picker';
import { useWhereabouts, type Whereabouts } from '../../../shared/device';
import type { Locate } from '../../../shared/duty';
import { useAppDispatch } from '../../../shared/store';
import { useStrings } from '../strings';
import { ConsentDialog, type Consent } from './ConsentDialog';
import { consented, pinned, useSharing } from './slices';

/** The demo's customer starts here too. */
const MARKET: Point = { address: 'Chợ Bến Thành', lat: 10.7725, lng: 106.698 };

export interface Locator {
  /** The pin, or else the phone's location, after asking for consent. */
  locate: Locate;
  choosePin: () => Promise<Point | null>;
  status: Whereabouts['status'];
  /** Whether the driver has tried to share their location on this screen. */
  tried: boolean;
  /** The question being asked, for the screen to render. */
  question: ReactElement | null;
}

export function useLocate(): Locator {
  const t = useStrings();
  const dispatch = useAppDispatch();
  const sharing = useSharing();
  const whereabouts = useWhereabouts();
  const [asking, setAsking] = useState<'consent' | 'pin' | null>(null);
  const [tried, setTried] = useState(false);
  const resolve = useRef<(answer: never) => void>(undefined);

  const ask = <Answer,>(next: typeof asking): Promise<Answer | null> =>
    new Promise((done) => {
      resolve.current = done;
      setAsking(next);
    });
  const answer = (value: Consent | Point | null): void => {
    setAsking(null);
    resolve.current?.(value as never);
  };

  async function choosePin(): Promise<Point | null> {
    const point = await ask<Point>('pin');
    if (point) dispatch(pinned(point));
    return point;
  }

  async function find(): Promise<LatLng | null> {
    if (sharing.pin) return sharing.pin;
    if (sharing.isDemo && ['denied', 'abroad'].includes(whereabouts.status)) return choosePin();
    const consent = sharing.consented ? 'agree' : await ask<Consent>('consent');
    if (consent !== 'agree') return consent && choosePin();
    dispatch(consented());
    const { status, position } = await whereabouts.locate();
    setTried(true);
    if (status === 'found') return position;
    return sharing.isDemo ? choosePin() : null;
  }

  const questions = {
    consent: <ConsentDialog offersPin={sharing.isDemo} onAnswer={answer} />,
    pin: (
      <AddressPicker
        startOnPin
        kind="pickup"
        title={t('setPin')}
        value={sharing.pin ?? MARKET}
        onPick={answer}
        onClose={() => answer(null)}
      />
    ),
  };
  return {
    locate: () => find().then((found) => found && { lat: found.lat, lng: found.lng }),
    choosePin,
    status: whereabouts.status,
    tried,
    question: asking && questions[asking],
  };
}
