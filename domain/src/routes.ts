import { z } from 'zod';
import { accountRoutes } from './accounts';
import { addressRoutes } from './addresses';
import { bookingRoutes } from './bookings';
import { contactRoutes } from './contact';
import { deletionRoutes } from './deletion';
import { directionRoutes } from './directions';
import { dispatchRoutes } from './dispatch';
import { earningsRoutes } from './earnings';
import { orderRoutes } from './orders';
import { reviewRoutes } from './review-queue';
import { route } from './route';
import { shopRoutes } from './shops';
import { walletRoutes } from './wallet';

export const health = z.object({
  ok: z.literal(true),
  /** Present only in the demo, whose sign-in screen offers these accounts. */
  demo: z
    .object({
      code: z.string(),
      accounts: z.array(z.object({ role: z.string(), name: z.string(), phone: z.string() })),
    })
    .optional(),
});
export type Health = z.output<typeof health>;

/** The whole HTTP API, by name. */
export const routes = {
  health: route({
    method: 'GET',
    path: '/health',
    summary: '200 while the server and its database are ready',
    access: 'anyone',
    reply: health,
  }),
  ...accountRoutes,
  ...addressRoutes,
  ...directionRoutes,
  ...walletRoutes,
  ...orderRoutes,
  ...dispatchRoutes,
  ...shopRoutes,
  ...bookingRoutes,
  ...earningsRoutes,
  ...contactRoutes,
  ...deletionRoutes,
  ...reviewRoutes,
};
