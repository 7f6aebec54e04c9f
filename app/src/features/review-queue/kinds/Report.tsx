import { isActive, type Order } from '@multiservice/domain';
import type { ReactElement } from 'react';
import { useCommon, useFormat } from '../../../shared/i18n';
import { Callout, ConfirmDialog, Fact } from '../../../shared/ui';
import { useStrings } from '../strings';
import type { ConfirmationProps, DetailsProps } from './props';

export function ReportDetails({ item: { report } }: DetailsProps): ReactElement | null {
  const t = useStrings();
  const common = useCommon();
  const { money, dateTime } = useFormat();
  if (!report) return null;
  const { by, reason, order } = report;
  const facts = [
    [common(order.type), common(order.state)],
    [t('ordered'), dateTime(order.createdAt)],
    [t('from'), order.pickup?.address],
    [t('to'), order.dropoff?.address],
    [common('customer'), order.customer?.name],
    [common('driver'), order.provider?.name],
    [common('merchant'), order.merchant?.name],
  ] as const;
  return (
    <>
      <Callout tone="warning" icon="flag" text={by === 'system' ? t('stuck') : reason} />
      {facts.map(([label, value]) => value && <Fact key={label} label={label} value={value} />)}
      <Fact strong label={common(order.payMethod)} value={money(order.totalVnd)} />
    </>
  );
}

function effectOn(order: Order): 'upholdCancels' | 'upholdRefunds' | 'upholdRecords' {
  if (isActive(order.state)) return 'upholdCancels';
  const refundable = order.state === 'completed' && order.payMethod === 'wallet';
  return refundable && !order.refundedVnd ? 'upholdRefunds' : 'upholdRecords';
}

export function ReportConfirmation({ item, ...dialog }: ConfirmationProps): ReactElement | null {
  const t = useStrings();
  const { money } = useFormat();
  if (!item.report) return null;
  const { order } = item.report;
  return (
    <ConfirmDialog
      title={t('upholdTitle')}
      message={t(effectOn(order), { amount: money(order.totalVnd) })}
      confirmLabel={t('uphold')}
      {...dialog}
    />
  );
}
