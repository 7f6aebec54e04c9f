import type { DeletionBlocker, DeletionStanding } from '@multiservice/domain';
import { useState, type ReactElement } from 'react';
import { useCommon, useFormat } from '../../shared/i18n';
import { openOrderOrBooking, useStack } from '../../shared/routes';
import { useUser } from '../../shared/session';
import { tw } from '../../shared/theme';
import { Button, Callout, Card, Page, Row, ServiceMark, Text } from '../../shared/ui';
import { Balance, Download } from './Belongings';
import { ConfirmDeletion } from './ConfirmDeletion';
import { useStrings } from './strings';
import { Terms } from './Terms';

function Blockers({ blockers }: { blockers: DeletionBlocker[] }): ReactElement {
  const t = useStrings();
  const common = useCommon();
  const format = useFormat();
  const stack = useStack();
  const { role } = useUser();
  return (
    <Card style={tw`gap-1`}>
      <Callout tone="warning" text={t('blocked')} />
      {blockers.map(({ kind, id, type, createdAt }) => (
        <Row
          key={id}
          left={<ServiceMark type={type} />}
          title={common(type)}
          detail={t(kind, { date: format.dateTime(createdAt) })}
          onPress={() => openOrderOrBooking(stack, role, { [`${kind}Id`]: id })}
        />
      ))}
    </Card>
  );
}

export function Asking({ standing }: { standing: DeletionStanding }): ReactElement {
  const t = useStrings();
  const format = useFormat();
  const { role } = useUser();
  const [confirming, setConfirming] = useState(false);
  const { blockers, rejection, lastAdmin } = standing;
  const count = blockers.length;
  const footer = (
    <>
      {count > 0 && (
        <Text color="soft" style={tw`text-center`}>
          {t('blockedHint', { count })}
        </Text>
      )}
      <Button
        needsConnection
        variant="danger"
        label={t('request')}
        disabled={count > 0 || lastAdmin}
        onPress={() => setConfirming(true)}
      />
    </>
  );
  return (
    <Page title={t('title')} footer={footer}>
      {rejection && (
        <Callout
          tone="warning"
          text={t('rejected', { reason: rejection.reason, date: format.date(rejection.decidedAt) })}
        />
      )}
      {lastAdmin && <Callout tone="warning" text={t('lastAdmin')} />}
      {count > 0 && <Blockers blockers={blockers} />}
      <Terms role={role} dueAt={standing.dueAt} />
      <Balance balanceVnd={standing.balanceVnd} />
      <Download />
      {confirming && <ConfirmDeletion standing={standing} onClose={() => setConfirming(false)} />}
    </Page>
  );
}
