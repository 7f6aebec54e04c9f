import { explainIssue, readPhone, type User } from '@multiservice/domain';
import { useState, type ReactElement } from 'react';
import { useFormat, useUiLanguage } from '../../shared/i18n';
import { useUser } from '../../shared/session';
import { tw } from '../../shared/theme';
import {
  Badge,
  Button,
  Card,
  Empty,
  Fact,
  List,
  Page,
  ReasonDialog,
  SearchBox,
  Text,
} from '../../shared/ui';
import { useFindUsersInfiniteQuery, useRestoreUserMutation, useSuspendUserMutation } from './api';
import { useStrings } from './strings';
import { UserRow } from './UserRow';

const STATUS_TONES = {
  active: 'success',
  pending: 'warning',
  suspended: 'danger',
  deletion_pending: 'neutral',
} as const;

function UserCard({ user, onDecide }: { user: User; onDecide: () => void }): ReactElement {
  const t = useStrings();
  const format = useFormat();
  const isSelf = useUser().id === user.id;
  const decide = { compact: true, needsConnection: true, onPress: onDecide };
  return (
    <Card>
      <Badge label={t(user.status)} tone={STATUS_TONES[user.status]} />
      <UserRow user={user} />
      <Fact label={t('joined')} value={format.date(user.createdAt)} />
      {Boolean(user.statusReason) && <Text color="soft">{user.statusReason}</Text>}
      {user.status === 'suspended' && <Button {...decide} variant="soft" label={t('restore')} />}
      {user.status === 'active' && !isSelf && (
        <Button {...decide} variant="dangerSoft" label={t('suspend')} />
      )}
    </Card>
  );
}

function StatusDialog({ user, onClose }: { user: User; onClose: () => void }): ReactElement {
  const t = useStrings();
  const [suspend] = useSuspendUserMutation();
  const [restore] = useRestoreUserMutation();
  const action = user.status === 'suspended' ? 'restore' : 'suspend';
  return (
    <ReasonDialog
      danger={action === 'suspend'}
      title={t(`${action}Title`, { name: user.name })}
      message={t(`${action}Effect`)}
      confirmLabel={t(action)}
      onConfirm={(reason) => ({ suspend, restore })[action]({ userId: user.id, reason }).unwrap()}
      onClose={onClose}
    />
  );
}

/** The account with a phone number or, until one is typed, the suspended accounts. */
export function AdminUsers(): ReactElement {
  const t = useStrings();
  const language = useUiLanguage();
  const [typed, setTyped] = useState('');
  const [chosen, setChosen] = useState<User>();
  const phone = readPhone(typed) ?? undefined;
  const query = useFindUsersInfiniteQuery({ phone });
  const search = (
    <SearchBox label={t('findByPhone')} inputMode="tel" value={typed} onChangeText={setTyped} />
  );
  const heading = (
    <Text variant="overline" color="muted" style={tw`pt-2`}>
      {t('suspendedAccounts')}
    </Text>
  );
  return (
    <Page title={t('users')} header={search} scroll={false}>
      {typed.trim() && !phone ? (
        <Empty icon="phone" title={explainIssue('phone_invalid', language)} />
      ) : (
        <List
          query={query}
          header={phone ? undefined : heading}
          empty={
            phone
              ? { icon: 'user-x', title: t('noSuchUser'), hint: t('noSuchUserHint') }
              : { icon: 'users', title: t('noneSuspended'), hint: t('noneSuspendedHint') }
          }
          renderItem={(user) => <UserCard user={user} onDecide={() => setChosen(user)} />}
        />
      )}
      {chosen && <StatusDialog user={chosen} onClose={() => setChosen(undefined)} />}
    </Page>
  );
}
