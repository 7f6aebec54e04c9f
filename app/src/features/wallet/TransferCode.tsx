import { skipToken } from '@reduxjs/toolkit/query';
import { Suspense, type ReactElement } from 'react';
import { ActivityIndicator, View } from 'react-native';
import { colors, tw } from '../../shared/theme';
import { Text, useDebounced } from '../../shared/ui';
import { useTransferDetailsQuery } from './api';
import { QrCode } from './QrCode';
import { useStrings } from './strings';

const SIZE = 168;

const Note = ({ text }: { text: string }): ReactElement => (
  <Text color="muted" style={tw`text-center`}>
    {text}
  </Text>
);

interface Props {
  amountVnd?: number;
  reference?: string;
}

/** The VietQR code of exactly this transfer. One for an earlier amount never stays on show. */
export function TransferCode({ amountVnd, reference }: Props): ReactElement {
  const t = useStrings();
  const settled = { amountVnd: useDebounced(amountVnd), reference: useDebounced(reference) };
  const isSettled = settled.amountVnd === amountVnd && settled.reference === reference;
  const { currentData, isError } = useTransferDetailsQuery(
    amountVnd && isSettled ? settled : skipToken,
  );
  if (!amountVnd) return <Note text={t('codeNeedsAmount')} />;
  if (currentData ? !currentData.vietQr : isError) return <Note text={t('noCode')} />;
  const spinner = <ActivityIndicator aria-hidden color={colors.primary} />;
  return (
    <>
      <View style={[tw`items-center justify-center`, { height: SIZE + 16 }]}>
        <Suspense fallback={spinner}>
          {currentData?.vietQr ? (
            <View accessible role="img" aria-label={t('code')}>
              <QrCode value={currentData.vietQr} size={SIZE} color={colors.navy} />
            </View>
          ) : (
            spinner
          )}
        </Suspense>
      </View>
      <Note text={t('scan')} />
    </>
  );
}
