import { lazy, type ComponentType, type ReactElement } from 'react';
import type { QRCodeProps } from 'react-native-qrcode-svg';
import { Callout } from '../../shared/ui';
import { useStrings } from './strings';

const NotFetched = (): ReactElement => <Callout tone="neutral" text={useStrings()('noCode')} />;

/** A browser fetches the drawing code when it is first shown, which can fail. */
export const QrCode = lazy<ComponentType<QRCodeProps>>(() =>
  import('react-native-qrcode-svg').catch(() => ({ default: NotFetched })),
);
