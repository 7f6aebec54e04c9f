import { formatPhone } from '@multiservice/domain';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { useSignOut } from '../../shared/api';
import { useCommon } from '../../shared/i18n';
import { useStack } from '../../shared/routes';
import { useUser } from '../../shared/session';
import { tw } from '../../shared/theme';
import {
  Avatar,
  Badge,
  Button,
  Callout,
  Card,
  ConfirmDialog,
  Divider,
  Labelled,
  LanguageChoice,
  Page,
  Rating,
  Row,
  Text,
} from '../../shared/ui';
import { useStrings } from './strings';

function Identity(): ReactElement {
  const common = useCommon();
  const { name, phone, role, provider } = useUser();
  return (
    <View style={tw`items-center gap-1`}>
      <Avatar name={name} size={96} />
      <Text variant="barTitle" style={tw`mt-2 text-center`}>
        {name}
      </Text>
      <Text color="soft">{formatPhone(phone)}</Text>
      <View style={tw`mt-1 flex-row items-center gap-3`}>
        <Badge label={common(role)} />
        {provider && <Rating average={provider.ratingAvg} count={provider.ratingCount} />}
      </View>
    </View>
  );
}

function SignOut(): ReactElement {
  const t = useStrings();
  const signOut = useSignOut();
  const [asking, setAsking] = useState(false);
  return (
    <>
      <Button
        variant="dangerSoft"
        icon="log-out"
        label={t('signOut')}
        onPress={() => setAsking(true)}
      />
      {asking && (
        <ConfirmDialog
          danger
          title={t('signOutTitle')}
          message={t('signOutMessage')}
          confirmLabel={t('signOut')}
          onConfirm={signOut}
          onClose={() => setAsking(false)}
        />
      )}
    </>
  );
}

export function Account(): ReactElement {
  const t = useStrings();
  const common = useCommon();
  const stack = useStack();
  const { role, status, statusReason } = useUser();
  const leaving = status === 'deletion_pending';
  return (
    <Page title={t('account')}>
      <Identity />
      {status === 'suspended' && (
        <Callout tone="danger" text={t('suspended', { reason: statusReason ?? '' })} />
      )}
      <Card>
        <Labelled label={common('language')}>
          <LanguageChoice />
        </Labelled>
      </Card>
      <Card style={tw`gap-0 py-1`}>
        <Row icon="edit-3" title={t('editProfile')} onPress={() => stack.navigate('EditProfile')} />
        <Divider />
        {role === 'customer' && (
          <>
            <Row
              icon="bookmark"
              title={t('savedPlaces')}
              onPress={() => stack.navigate('SavedPlaces')}
            />
            <Divider />
          </>
        )}
        <Row
          icon="trash-2"
          color={leaving ? 'warning' : undefined}
          title={t(leaving ? 'deletionPending' : 'deletion')}
          detail={leaving ? t('deletionPendingHint') : undefined}
          onPress={() => stack.navigate('Deletion')}
        />
      </Card>
      <SignOut />
      <Text variant="caption" color="muted" style={tw`text-center`}>
        {t('credits')}
      </Text>
    </Page>
  );
}
