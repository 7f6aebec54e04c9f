import type { DeletionStanding } from '@multiservice/domain';
import { useState, type ReactElement } from 'react';
import { useFormat } from '../../shared/i18n';
import { tw } from '../../shared/theme';
import { Callout, ConfirmDialog, Icon, Tap, Text } from '../../shared/ui';
import { useAskForDeletion } from './hooks';
import { useStrings } from './strings';

interface Props {
  standing: DeletionStanding;
  onClose: () => void;
}

export function ConfirmDeletion({ standing, onClose }: Props): ReactElement {
  const t = useStrings();
  const format = useFormat();
  const { ask } = useAskForDeletion();
  const [understood, setUnderstood] = useState(false);
  const [tried, setTried] = useState(false);
  const confirm = (): unknown => {
    setTried(true);
    return understood && ask();
  };
  return (
    <ConfirmDialog
      danger
      title={t('confirmTitle')}
      message={t('confirmMessage', { date: format.date(standing.dueAt) })}
      confirmLabel={t('confirm')}
      onConfirm={confirm}
      onClose={onClose}
    >
      {standing.balanceVnd > 0 && (
        <Callout
          tone="warning"
          text={t('confirmBalance', { amount: format.money(standing.balanceVnd) })}
        />
      )}
      <Tap
        role="checkbox"
        aria-checked={understood}
        onPress={() => setUnderstood(!understood)}
        style={tw`flex-row items-center gap-3`}
      >
        <Icon
          name={understood ? 'check-square' : 'square'}
          color={understood ? 'danger' : 'soft'}
        />
        <Text variant="label" style={tw`flex-1`}>
          {t('understood')}
        </Text>
      </Tap>
      {tried && !understood && (
        <Text role="alert" color="danger">
          {t('notUnderstood')}
        </Text>
      )}
    </ConfirmDialog>
  );
}
