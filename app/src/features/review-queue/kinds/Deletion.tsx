import type { ReactElement } from 'react';
import { useFormat } from '../../../shared/i18n';
import { ConfirmDialog, Fact } from '../../../shared/ui';
import { useStrings } from '../strings';
import type { ConfirmationProps, DetailsProps } from './props';

export function DeletionDetails({ item: { deletion } }: DetailsProps): ReactElement | null {
  const t = useStrings();
  const format = useFormat();
  if (!deletion) return null;
  return (
    <>
      <Fact label={t('due')} value={format.date(deletion.dueAt)} />
      <Fact label={t('balance')} value={format.money(deletion.balanceVnd)} />
    </>
  );
}

export function DeletionConfirmation({ item, ...dialog }: ConfirmationProps): ReactElement {
  const t = useStrings();
  return (
    <ConfirmDialog
      danger
      title={t('eraseTitle', { name: item.user.name })}
      message={t('eraseEffect')}
      confirmLabel={t('erase')}
      {...dialog}
    />
  );
}
