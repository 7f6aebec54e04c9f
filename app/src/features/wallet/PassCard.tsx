import type { ReactElement } from 'react';
import { View } from 'react-native';
import { BuyPassButton, useTodaysPass } from '../../shared/duty';
import { useFormat } from '../../shared/i18n';
import { tw } from '../../shared/theme';
import { Badge, Card, Row, Text } from '../../shared/ui';
import { useStrings } from './strings';

export function PassCard(): ReactElement | null {
  const t = useStrings();
  const format = useFormat();
  const { pass } = useTodaysPass();
  if (!pass) return null;
  const status = (
    <View>
      <Badge
        label={t(pass.active ? 'passActive' : 'noPass')}
        tone={pass.active ? 'success' : 'neutral'}
      />
    </View>
  );
  return (
    <Card>
      <Row
        icon="ticket-confirmation-outline"
        title={t('day_pass')}
        detail={format.date(pass.date)}
        right={status}
        style={tw`py-0`}
      />
      <Text color="soft">{t('noCommission')}</Text>
      <BuyPassButton />
    </Card>
  );
}
