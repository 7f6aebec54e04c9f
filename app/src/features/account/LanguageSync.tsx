import { useEffect } from 'react';
import { useSaveProfileMutation } from '../../shared/api';
import { useIsOffline } from '../../shared/device';
import { useUiLanguage } from '../../shared/i18n';
import { useUser } from '../../shared/session';

/** Tells the server, which words its refusals in the account's language, of this phone's choice. */
export function LanguageSync(): null {
  const { name, role, language: onAccount } = useUser();
  const language = useUiLanguage();
  const offline = useIsOffline();
  const [saveProfile] = useSaveProfileMutation();
  useEffect(() => {
    if (language !== onAccount && !offline) void saveProfile({ name, role, language });
  }, [language, onAccount, offline, name, role, saveProfile]);
  return null;
}
