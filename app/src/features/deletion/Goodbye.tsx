import type { ReactElement } from 'react';
import { View } from 'react-native';
import { signedOut, useSession } from '../../shared/session';
import { useAppDispatch } from '../../shared/store';
import { tw } from '../../shared/theme';
import { Button, Empty, Page, Text } from '../../shared/ui';
import { useHeldReceipt } from './hooks';
import { receiptSlice } from './receipt-slice';
import { ReceiptCode } from './ReceiptCode';
import { Leftover } from './ReceiptStatus';
import { useStrings } from './strings';

/** A phone that was off during the erasure finds only a dead token, so it asks its receipt why. */
export function useIsErased(): boolean {
  const { signedIn, erased } = useSession();
  const { receipt } = useHeldReceipt();
  return erased || (!signedIn && receipt?.status === 'erased');
}

export function Goodbye(): ReactElement {
  const t = useStrings();
  const dispatch = useAppDispatch();
  const { code, receipt } = useHeldReceipt();
  const finish = (): void => {
    dispatch(receiptSlice.actions.receiptForgotten());
    dispatch(signedOut({ erased: false }));
  };
  return (
    <Page footer={<Button label={t('done')} onPress={finish} />}>
      <View style={tw`grow justify-center gap-4`}>
        <Empty icon="check" title={t('goodbye')} hint={t('erased')}>
          <Text color="muted" style={tw`text-center`}>
            {t('wiped')}
          </Text>
        </Empty>
        {receipt && <Leftover {...receipt} />}
        {code && <ReceiptCode code={code} />}
      </View>
    </Page>
  );
}
