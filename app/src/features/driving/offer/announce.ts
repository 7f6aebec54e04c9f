import { formatVnd, type Language, type Offer } from '@multiservice/domain';
import { AccessibilityInfo, Vibration } from 'react-native';
import { isInForeground } from '../../../shared/device';
import { notify } from '../../../shared/device/notifications';
import { useStrings } from '../strings';

const BUZZES = [0, 400, 200, 400];

let announced: string | undefined;

/** Once per offer, whether the socket or the background task heard of it first. */
export async function announceOffer(offer: Offer, language: Language): Promise<void> {
  if (announced === offer.orderId) return;
  announced = offer.orderId;
  const text = useStrings.in(language)('offerNotice', { pay: formatVnd(offer.payVnd, language) });
  Vibration.vibrate(BUZZES);
  if (isInForeground()) AccessibilityInfo.announceForAccessibility(text);
  else await notify(text);
}
