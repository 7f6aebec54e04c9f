import { isUnderWay, REPORT_WINDOW_MS, type Order, type Party } from '@multiservice/domain';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { newId, useIsOffline } from '../device';
import { useUser } from '../session';
import { tw } from '../theme';
import { Button, Callout, ReasonDialog } from '../ui';
import { useReportOrderMutation } from './api';
import { sideOf, type ActionProps } from './parties';
import { useStrings } from './strings';

const TONES = { open: 'warning', upheld: 'success', rejected: 'neutral' } as const;

/** Each side reports once. */
function canReport(order: Order, side: Party, now: number): boolean {
  if (side === 'merchant' ? order.report : order[`${side}Released`]) return false;
  if (isUnderWay(order.state)) return true;
  return order.state === 'completed' && now - Date.parse(order.endedAt ?? '') <= REPORT_WINDOW_MS;
}

/** The way out of an order that can no longer be cancelled, and what became of the report. */
export function ReportProblem({ order, style }: ActionProps): ReactElement | null {
  const t = useStrings();
  const offline = useIsOffline();
  const side = sideOf(order, useUser().id);
  const [reportOrder] = useReportOrderMutation();
  const [asking, setAsking] = useState(false);
  const [id] = useState(newId);
  const [now] = useState(Date.now);
  const allowed = side !== undefined && canReport(order, side, now);
  if (!allowed && !order.report) return null;
  return (
    <View style={[tw`gap-2`, style]}>
      {order.report && <Callout tone={TONES[order.report]} icon="flag" text={t(order.report)} />}
      {allowed && (
        <Button
          compact
          variant="plain"
          icon="flag"
          label={t('report')}
          disabled={offline}
          onPress={() => setAsking(true)}
        />
      )}
      {allowed && asking && (
        <ReasonDialog
          title={t('report')}
          message={t(isUnderWay(order.state) ? 'reportUnderWay' : 'reportCompleted')}
          confirmLabel={t('sendReport')}
          onConfirm={(reason) => reportOrder({ id, orderId: order.id, reason }).unwrap()}
          onClose={() => setAsking(false)}
        />
      )}
    </View>
  );
}
