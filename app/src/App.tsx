import type { ReactElement } from 'react';
import { Shell } from './navigation/Shell';
import { Providers } from './redux/Providers';
import { openStore } from './redux/store';
import { loadIconFonts } from './shared/ui';

void loadIconFonts();
const opened = openStore();

export const App = (): ReactElement => (
  <Providers {...opened}>
    <Shell />
  </Providers>
);
