import type { Language } from '@multiservice/domain';
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { getLocales } from 'expo-localization';
import { useSelector } from 'react-redux';
import type { WithSession } from '../session';

export const languageSlice = createSlice({
  name: 'language',
  initialState: { chosen: null as Language | null },
  reducers: {
    languageChosen: (_, { payload }: PayloadAction<Language>) => ({ chosen: payload }),
  },
});

export const { languageChosen } = languageSlice.actions;

export type WithLanguage = WithSession & { language: { chosen: Language | null } };

const deviceLanguage: Language = getLocales()[0].languageCode === 'vi' ? 'vi' : 'en';

/** The choice made on this phone, then the account's language, then the phone's. */
export const selectLanguage = ({ language, session }: WithLanguage): Language =>
  language.chosen ?? session.user?.language ?? deviceLanguage;

export const useUiLanguage = (): Language => useSelector(selectLanguage);
