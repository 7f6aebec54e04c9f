import type { ReactElement } from 'react';
import { openSettings, type Whereabouts } from '../device';
import { useCommon } from '../i18n';
import { Button, Callout } from '../ui';
import { useStrings } from './strings';

/** Says why the phone's location is of no use, and offers the settings if it was denied. */
export function LocationNote({ status }: Pick<Whereabouts, 'status'>): ReactElement | null {
  const t = useStrings();
  const common = useCommon();
  if (status === 'found' || status === 'unknown') return null;
  return (
    <Callout tone={status === 'abroad' ? 'info' : 'warning'} text={t(status)}>
      {status === 'denied' && openSettings && (
        <Button compact variant="outline" label={common('openSettings')} onPress={openSettings} />
      )}
    </Callout>
  );
}
