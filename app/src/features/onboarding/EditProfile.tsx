import { isOneOf, PROVIDER_ROLES } from '@multiservice/domain';
import type { ReactElement } from 'react';
import { useSaveProfileMutation } from '../../shared/api';
import { UnsavedGuard } from '../../shared/form';
import { useCommon } from '../../shared/i18n';
import { useStack } from '../../shared/routes';
import { useUser } from '../../shared/session';
import { Button, Callout, Page, showToast } from '../../shared/ui';
import { useProfileForm } from './profile-form';
import { ApplicationFields, NameField } from './ProfileFields';
import { useStrings } from './strings';

export function EditProfile(): ReactElement {
  const t = useStrings();
  const common = useCommon();
  const stack = useStack();
  const user = useUser();
  const [saveProfile] = useSaveProfileMutation();
  const form = useProfileForm(user);
  const { isDirty, isSubmitting } = form.formState;
  const pending = user.status === 'pending';
  const save = form.submit(async (profile) => {
    await saveProfile(profile).unwrap();
    showToast(common('saved'));
    stack.goBack();
  });
  return (
    <Page
      title={t('editProfile')}
      footer={
        <Button
          needsConnection
          label={pending ? t('apply') : common('save')}
          busy={isSubmitting}
          onPress={save}
        />
      }
    >
      {pending && user.statusReason && <Callout tone="warning" text={user.statusReason} />}
      <NameField control={form.control} />
      {isOneOf(PROVIDER_ROLES, user.role) && (
        <>
          {!pending && <Callout text={t('approvalAgain')} />}
          <ApplicationFields control={form.control} role={user.role} />
        </>
      )}
      <UnsavedGuard when={isDirty && !isSubmitting} />
    </Page>
  );
}
