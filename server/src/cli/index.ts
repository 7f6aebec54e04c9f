import { Command } from 'commander';
import { adminCommand } from './admin';
import { auditCommand } from './audit';
import { backupCommand, restoreCommand } from './backup';
import { deletionCommand } from './deletion';
import { demoCommand } from './demo';
import { feesCommand } from './fees';
import { mapCommand } from './map';
import { serveCommand } from './serve';
import { standInCommand } from './stand-in';

const program = new Command('multiservice')
  .description('Rides, delivery, food and local bookings, with a day pass in place of commission')
  .addCommand(demoCommand)
  .addCommand(serveCommand)
  .addCommand(adminCommand)
  .addCommand(feesCommand)
  .addCommand(auditCommand)
  .addCommand(deletionCommand)
  .addCommand(backupCommand)
  .addCommand(restoreCommand)
  .addCommand(mapCommand)
  .addCommand(standInCommand);

try {
  await program.parseAsync();
} catch (error) {
  console.error(`multiservice: ${(error as Error).message || (error as { code?: string }).code}`);
  process.exit(1);
}
