import type { ReactElement } from 'react';
import { ActivityIndicator, View } from 'react-native';
import { useIsOffline } from '../device';
import { useFormat } from '../i18n';
import { useStack } from '../routes';
import { useUser } from '../session';
import { colors, tw } from '../theme';
import { Button, Callout, Icon, Text, Toggle, type IconName } from '../ui';
import { BuyPassButton } from './BuyPassButton';
import { useStrings } from './strings';
import { useOnlineSwitch, type Locate } from './use-online-switch';
import { useTodaysPass } from './use-todays-pass';

const UNKNOWN = '–';

const Figure = (props: { icon: IconName; label: string; value: string }): ReactElement => (
  <View accessible style={tw`flex-1 gap-1 rounded-xl bg-white/10 p-3`}>
    <View style={tw`flex-row items-center gap-1.5`}>
      <Icon name={props.icon} size={14} color="pale" />
      <Text variant="caption" color="pale" style={tw`shrink`}>
        {props.label}
      </Text>
    </View>
    <Text variant="cardTitle" color="white">
      {props.value}
    </Text>
  </View>
);

function NextStep(): ReactElement | null {
  const t = useStrings();
  const stack = useStack();
  const { money } = useFormat();
  const { status, statusReason } = useUser();
  const { pass, needsTopUp, endsSoon } = useTodaysPass();
  if (status === 'suspended')
    return <Callout tone="danger" text={t('suspended', { reason: statusReason ?? '' })} />;
  if (status === 'deletion_pending') return <Callout tone="warning" text={t('deletionPending')} />;
  if (endsSoon) return <Callout tone="warning" icon="clock" text={t('endsSoon')} />;
  if (!pass || pass.active) return null;
  return (
    <>
      <Text color="pale">{t('passTerms', { fee: money(pass.feeVnd) })}</Text>
      {needsTopUp ? (
        <Button icon="plus" label={t('topUp')} onPress={() => stack.navigate('TopUp')} />
      ) : (
        <BuyPassButton />
      )}
    </>
  );
}

/** Any provider's online toggle, pass and balance. A driver's screen passes `locate`. */
export function DutyCard({ locate }: { locate?: Locate }): ReactElement {
  const t = useStrings();
  const { money } = useFormat();
  const { status } = useUser();
  const noConnection = useIsOffline();
  const { pass, balanceVnd } = useTodaysPass();
  const { online, busy, blockedBy, setOnline } = useOnlineSwitch(locate);
  return (
    <View style={tw`gap-3 rounded-3xl bg-navy p-4`}>
      <View style={tw`flex-row items-center gap-3 py-1`}>
        <View style={tw`flex-1`}>
          <View style={tw`flex-row items-center gap-2`}>
            <View style={tw`h-2.5 w-2.5 rounded-full ${online ? 'bg-live' : 'bg-disabled'}`} />
            <Text variant="barTitle" color="white" style={tw`shrink`}>
              {t(online ? 'isOnline' : 'isOffline')}
            </Text>
          </View>
          <Text color="pale">{t(online ? 'onlineHint' : 'offlineHint')}</Text>
        </View>
        {busy && <ActivityIndicator aria-hidden color={colors.pale} />}
        <Toggle
          label={t('online')}
          value={online}
          disabled={busy || noConnection || status !== 'active'}
          onChange={(next) => void setOnline(next)}
        />
      </View>
      {blockedBy && <Callout tone="danger" text={blockedBy} />}
      <View style={tw`flex-row gap-3`}>
        <Figure
          icon="ticket-confirmation-outline"
          label={t('dayPass')}
          value={pass ? t(pass.active ? 'passActive' : 'noPass') : UNKNOWN}
        />
        <Figure
          icon="wallet-outline"
          label={t('balance')}
          value={balanceVnd === undefined ? UNKNOWN : money(balanceVnd)}
        />
      </View>
      <NextStep />
    </View>
  );
}
