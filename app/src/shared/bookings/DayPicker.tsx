import { Suspense, type ReactElement } from 'react';
import { tw } from '../theme';
import { Card, Skeleton } from '../ui';
import { MonthGrid } from './load-month-grid';
import type { MonthGridProps } from './MonthGrid';

export const DayPicker = (props: MonthGridProps): ReactElement => (
  <Card style={tw`px-1 py-2`}>
    <Suspense fallback={<Skeleton rows={3} />}>
      <MonthGrid {...props} />
    </Suspense>
  </Card>
);
