import type { DeletionReview } from '@multiservice/domain';
import type { ReactElement } from 'react';
import { useFormat } from '../../../shared/i18n';
import { Badge, Callout, ConfirmDialog, Fact, Text } from '../../../shared/ui';
import { useDeletionStrings } from './deletion-strings';
import type { ConfirmationProps, DetailsProps } from './props';

/** The tables that an admin knows by name. The rest count as other records. */
const NAMED = [
  'orders',
  'bookings',
  'chat_messages',
  'photos',
  'places',
  'catalog_items',
  'offerings',
] as const;

function Erases({ erases }: DeletionReview): ReactElement {
  const t = useDeletionStrings();
  const named = NAMED.map((table) => [table, erases[table] ?? 0] as const);
  const total = Object.values(erases).reduce((sum, count) => sum + count, 0);
  const others = named.reduce((left, [, count]) => left - count, total);
  const parts = [...named, ['others', others] as const]
    .filter(([, count]) => count)
    .map(([what, count]) => t(what, { count }));
  return <Text color="soft">{t('erases', { list: parts.join(', ') })}</Text>;
}

function InTheWay({ blockers, openMatters }: DeletionReview): ReactElement | null {
  const t = useDeletionStrings();
  const counts = { unfinished: blockers.length, ...openMatters };
  const parts = (Object.keys(counts) as (keyof typeof counts)[])
    .filter((what) => counts[what])
    .map((what) => t(what, { count: counts[what] }));
  if (!parts.length) return null;
  return <Callout tone="warning" text={t('inTheWay', { list: parts.join(', ') })} />;
}

export function DeletionDetails({ item: { deletion } }: DetailsProps): ReactElement | null {
  const t = useDeletionStrings();
  const format = useFormat();
  if (!deletion) return null;
  return (
    <>
      {deletion.overdue && <Badge tone="danger" label={t('overdue')} />}
      <Fact label={t('due')} value={format.date(deletion.dueAt)} />
      <Fact label={t('balance')} value={format.money(deletion.balanceVnd)} />
      <Erases {...deletion} />
      <InTheWay {...deletion} />
    </>
  );
}

export function DeletionConfirmation({ item, ...dialog }: ConfirmationProps): ReactElement {
  const t = useDeletionStrings();
  const format = useFormat();
  const deletion = item.deletion!;
  return (
    <ConfirmDialog
      danger
      title={t('eraseTitle', { name: item.user.name })}
      message={t('eraseEffect')}
      confirmLabel={t('erase')}
      {...dialog}
    >
      <Erases {...deletion} />
      {deletion.balanceVnd > 0 && (
        <Callout text={t('leftover', { amount: format.money(deletion.balanceVnd) })} />
      )}
    </ConfirmDialog>
  );
}
