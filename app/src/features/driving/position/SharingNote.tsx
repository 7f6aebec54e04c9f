import type { ReactElement } from 'react';
import { useSelector } from 'react-redux';
import { openSettings } from '../../../shared/device';
import { useCommon } from '../../../shared/i18n';
import { useAppDispatch } from '../../../shared/store';
import { Button, Callout } from '../../../shared/ui';
import { useStrings } from '../strings';
import { useWork } from '../use-work';
import { signalChanged, signalSlice, useSharing } from './slices';
import type { Locator } from './use-locate';

type Trouble = 'denied' | 'abroad' | 'unavailable' | 'notShared' | 'refused' | 'restarted';

function useTrouble({ status, tried }: Locator): Trouble | undefined {
  const { onDuty } = useWork();
  const { consented, pin, isDemo } = useSharing();
  const lost = useSelector(signalSlice.selectors.lost);
  const background = useSelector(signalSlice.selectors.background);
  if (pin) return undefined;
  if (!onDuty)
    return tried && !isDemo && status !== 'found' && status !== 'unknown' ? status : undefined;
  if (status === 'denied') return status;
  // A one-time permission lapses, and the system then has to be asked again.
  if (!consented || (lost && status === 'unknown')) return 'notShared';
  if (lost) return 'unavailable';
  return background === 'running' ? undefined : background;
}

/** Says why the driver's position is not getting through, with the way to put it right. */
export function SharingNote({ locator }: { locator: Locator }): ReactElement | null {
  const t = useStrings();
  const common = useCommon();
  const dispatch = useAppDispatch();
  const trouble = useTrouble(locator);
  if (!trouble) return null;
  const settings = openSettings && { label: common('openSettings'), onPress: openSettings };
  const remedy = {
    denied: settings,
    refused: settings,
    notShared: { label: t('share'), onPress: locator.locate },
    restarted: {
      label: common('close'),
      onPress: () => dispatch(signalChanged({ background: 'running' })),
    },
    abroad: undefined,
    unavailable: undefined,
  }[trouble];
  return (
    <Callout tone="warning" icon="map-pin" text={t(trouble)}>
      {remedy && <Button compact variant="outline" {...remedy} />}
    </Callout>
  );
}
