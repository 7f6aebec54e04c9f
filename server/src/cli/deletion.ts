import { formatVnd, vietnamDate, type DeletionReceipt } from '@multiservice/domain';
import { Command } from 'commander';

const CODE = ['<receipt-code>', 'the code that the user was given'] as const;

function describe({ status, dueAt, decidedAt, leftoverVnd, paidOutAt }: DeletionReceipt): string {
  if (!decidedAt) return `Pending, due on ${vietnamDate(dueAt)}.`;
  const date = vietnamDate(decidedAt);
  if (status !== 'erased') return `The request was ${status} on ${date}.`;
  if (paidOutAt) return `Erased on ${date}. The balance was paid out on ${vietnamDate(paidOutAt)}.`;
  return `Erased on ${date}, with ${formatVnd(leftoverVnd, 'en')} left.`;
}

export const deletionCommand = new Command('deletion').description(
  'answer someone who has the receipt code of a deletion request',
);

deletionCommand
  .command('status')
  .description('say what became of the request, and what balance is left')
  .argument(...CODE)
  .action(async (code: string) => {
    const { withServer } = await import('../operator/with-server');
    const { readReceipt } = await import('../features/deletion');
    console.log(describe(await withServer((server) => readReceipt(server, code))));
  });

deletionCommand
  .command('pay-out')
  .description("book an erased account's balance as paid out, which works once")
  .argument(...CODE)
  .action(async (code: string) => {
    const { withServer } = await import('../operator/with-server');
    const { payOutLeftover } = await import('../features/deletion');
    const amountVnd = await withServer((server) =>
      server.transact((tx) => payOutLeftover(tx, code)),
    );
    console.log(`Booked. Now transfer ${formatVnd(amountVnd, 'en')} to the holder of this code.`);
  });
