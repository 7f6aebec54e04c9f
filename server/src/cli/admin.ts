import { formatPhone, phone, requiredText, TEXT_LIMITS } from '@multiservice/domain';
import { Command } from 'commander';
import { readAs } from './arguments';

export const adminCommand = new Command('admin').description('choose who works the Review queue');

adminCommand
  .command('add')
  .description('make an admin of a phone that has no other role')
  .argument('<phone>', 'a Vietnamese mobile number', readAs(phone))
  .argument('<name>', "the admin's name", readAs(requiredText(TEXT_LIMITS.name)))
  .action(async (number: string, name: string) => {
    const { withServer } = await import('../operator/with-server');
    const { addAdmin } = await import('../features/accounts');
    if (!(await withServer((server) => addAdmin(server, number, name))))
      throw new Error('That phone already has another role. Use another number.');
    console.log(`${formatPhone(number)} is an admin, and signs in like anyone else.`);
  });

adminCommand
  .command('remove')
  .description('turn an admin into a customer')
  .argument('<phone>', "the admin's number", readAs(phone))
  .action(async (number: string) => {
    const { withServer } = await import('../operator/with-server');
    const { removeAdmin } = await import('../operator/admins');
    await withServer((server) => server.transact((tx) => removeAdmin(tx, number)));
    console.log(`${formatPhone(number)} is no longer an admin.`);
  });
