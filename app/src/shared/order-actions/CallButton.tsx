import { isActive, REFUSALS, type Callee, type Order } from '@multiservice/domain';
import { useState, type ReactElement } from 'react';
import { Linking } from 'react-native';
import { useIsOffline } from '../device';
import { useCommon, useUiLanguage } from '../i18n';
import { useUser } from '../session';
import { Button, Dialog, Row, showToast, useShowError } from '../ui';
import { useCallNumberMutation } from './api';
import { otherSides, sideOf, type ActionProps } from './parties';
import { useStrings } from './strings';

function calleesOf(order: Order, userId: string): Callee[] {
  const isCarrier = sideOf(order, userId) === 'provider';
  if (!isActive(order.state) || (isCarrier && order.providerReleased)) return [];
  const sides = otherSides(order, userId).filter(
    (side) => side !== 'provider' || !order.providerReleased,
  );
  return isCarrier && order.recipientName ? [...sides, 'recipient'] : sides;
}

const nameOf = (order: Order, callee: Callee): string | undefined =>
  callee === 'recipient' ? (order.recipientName ?? undefined) : order[callee]?.name;

/** Dials the operator's number that reaches another side, so that no one sees a real one. */
export function CallButton({ order, style }: ActionProps): ReactElement | null {
  const t = useStrings();
  const common = useCommon();
  const language = useUiLanguage();
  const showError = useShowError();
  const offline = useIsOffline();
  const [askForNumber, { isLoading }] = useCallNumberMutation();
  const [choosing, setChoosing] = useState(false);
  const callees = calleesOf(order, useUser().id);
  const [first] = callees;
  if (!first) return null;

  const call = async (to: Callee): Promise<void> => {
    setChoosing(false);
    const { data, error } = await askForNumber({ orderId: order.id, to });
    if (!data) return showError(error);
    await Linking.openURL(`tel:${data.number.replace(/[^\d+]/g, '')}`).catch(() =>
      showToast(REFUSALS.calling_unavailable[language], 'danger'),
    );
  };
  return (
    <>
      <Button
        compact
        variant="soft"
        icon="phone"
        label={t('call')}
        busy={isLoading}
        disabled={offline}
        onPress={() => (callees.length > 1 ? setChoosing(true) : call(first))}
        style={style}
      />
      {choosing && (
        <Dialog title={t('callWhom')} message={t('masked')} onClose={() => setChoosing(false)}>
          {callees.map((callee) => (
            <Row
              key={callee}
              icon="phone"
              title={t(callee)}
              detail={nameOf(order, callee)}
              onPress={() => void call(callee)}
            />
          ))}
          <Button variant="outline" label={common('close')} onPress={() => setChoosing(false)} />
        </Dialog>
      )}
    </>
  );
}
