import { noticeText, type Notice } from '@multiservice/domain';
import { useEffect, useEffectEvent, useState, type ReactElement } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { api } from '../api';
import { isInForeground, useIsInForeground } from '../device';
import { notify, onNotificationTap } from '../device/notifications';
import { useCommon, useUiLanguage } from '../i18n';
import { useAppDispatch } from '../store';
import { shadows, tw } from '../theme';
import { Icon, IconButton, Tap, Text } from '../ui';
import { localGateway } from './gateway';

const SHOWN_MS = 5000;

type NoticeTarget = Partial<Pick<Notice, 'orderId' | 'bookingId'>>;

interface Props {
  onOpen: (target: NoticeTarget) => void;
  /** Leaves the corner of the back button free. */
  besideBack: boolean;
}

/** A later notice about an order or booking makes the earlier one old news. */
const isAboutSame = (a: Notice, b: Notice): boolean =>
  (a.orderId ?? a.bookingId ?? a.id) === (b.orderId ?? b.bookingId ?? b.id);

/** Shows the user's notices one at a time, newest first, whether or not notifications are allowed. */
export function NoticeBanner({ onOpen, besideBack }: Props): ReactElement | null {
  const dispatch = useAppDispatch();
  const language = useUiLanguage();
  const common = useCommon();
  const { top } = useSafeAreaInsets();
  const inForeground = useIsInForeground();
  const [[notice], setWaiting] = useState<Notice[]>([]);
  const showNext = (): void => setWaiting((waiting) => waiting.slice(1));

  const receive = useEffectEvent((next: Notice) => {
    dispatch(api.util.invalidateTags(['Me', 'Wallet', 'DayPass', 'Bookings', 'Deletion']));
    setWaiting((waiting) => [next, ...waiting.filter((other) => !isAboutSame(other, next))]);
    const text = noticeText(next, language);
    if (isInForeground()) AccessibilityInfo.announceForAccessibility(text);
    else void notify(text, { orderId: next.orderId, bookingId: next.bookingId });
  });
  const open = useEffectEvent(onOpen);

  useEffect(() => {
    void localGateway.register();
    return localGateway.onMessage((next) => receive(next));
  }, []);
  useEffect(() => onNotificationTap((target) => open(target)), []);
  useEffect(() => {
    if (!notice || !inForeground) return;
    const timer = setTimeout(showNext, SHOWN_MS);
    return () => clearTimeout(timer);
  }, [notice, inForeground]);

  if (!notice) return null;
  return (
    <View
      role="alert"
      style={[
        tw`absolute right-3 flex-row items-center rounded-2xl border border-slate-600 bg-slate-800`,
        { top: top + 6, left: besideBack ? 68 : 12 },
        shadows.floating,
      ]}
    >
      <Tap
        style={tw`flex-1 flex-row items-center gap-3 py-2 pl-4`}
        onPress={() => {
          showNext();
          onOpen(notice);
        }}
      >
        <Icon name="bell" size={18} color="star" />
        <Text variant="label" color="white" style={tw`flex-1`}>
          {noticeText(notice, language)}
        </Text>
      </Tap>
      <IconButton icon="x" label={common('close')} color="pale" onPress={showNext} />
    </View>
  );
}
