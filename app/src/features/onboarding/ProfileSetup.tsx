import { isOneOf, PROVIDER_ROLES, type Role } from '@multiservice/domain';
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useSaveProfileMutation, useSignOut } from '../../shared/api';
import { useCommon } from '../../shared/i18n';
import { tw } from '../../shared/theme';
import { Button, Callout, Labelled, LanguageChoice, Page, Text } from '../../shared/ui';
import { useProfileForm } from './profile-form';
import { ApplicationFields, NameField } from './ProfileFields';
import { RoleChoice } from './RoleChoice';
import { useStrings } from './strings';

export function ProfileSetup(): ReactElement {
  const t = useStrings();
  const common = useCommon();
  const signOut = useSignOut();
  const [saveProfile] = useSaveProfileMutation();
  const form = useProfileForm();
  const { control } = form;
  const role = useWatch({ control, name: 'role' });
  const isProvider = isOneOf(PROVIDER_ROLES, role);
  const chooseRole = (chosen: Role): void => {
    if (chosen === role) return;
    form.setValue('role', chosen);
    form.setValue('provider.serviceTypes', []);
    form.clearErrors('provider');
  };
  return (
    <Page
      title={t('setUp')}
      footer={
        <>
          {/* The application is longer than the screen, so its errors may be out of sight. */}
          {form.formState.errors.provider && (
            <Text color="danger" style={tw`text-center`}>
              {t('fixFields')}
            </Text>
          )}
          <Button
            needsConnection
            label={isProvider ? t('apply') : common('continue')}
            busy={form.formState.isSubmitting}
            onPress={form.submit((profile) => saveProfile(profile).unwrap())}
          />
        </>
      }
    >
      <NameField control={control} />
      <Labelled label={common('language')}>
        <LanguageChoice />
      </Labelled>
      <RoleChoice value={role} onChange={chooseRole} />
      {isProvider && (
        <>
          <Callout tone="success" text={t('noCommission')} />
          <ApplicationFields control={control} role={role} />
        </>
      )}
      <Button compact variant="plain" label={t('otherNumber')} onPress={signOut} />
    </Page>
  );
}
