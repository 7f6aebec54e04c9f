import { Command } from 'commander';

export const auditCommand = new Command('audit')
  .description('check that the money adds up and that orders, offers and drivers agree')
  .action(async () => {
    const { withServer } = await import('../operator/with-server');
    const { totals, mismatches } = await withServer((await import('../features/audit')).audit);
    console.table(totals);
    for (const { problem, id } of mismatches) console.log(id ? `${problem}: ${id}` : problem);
    if (mismatches.length) process.exitCode = 1;
    else console.log('Everything adds up.');
  });
