import type { ReactElement } from 'react';
import { PublicPage } from '../features/deletion';
import { SignInCard } from '../features/onboarding';

export const DeletionPage = (): ReactElement => (
  <PublicPage>
    <SignInCard knownOnly />
  </PublicPage>
);
