import { lazy } from 'react';

/** A browser fetches the calendar only when a screen shows one. */
export const MonthGrid = lazy(() => import('./MonthGrid'));
