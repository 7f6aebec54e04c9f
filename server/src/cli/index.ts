import { Command } from 'commander';
import { demoCommand } from './demo';
import { mapCommand } from './map';
import { standInCommand } from './stand-in';

const program = new Command('multiservice')
  .description('Rides, delivery, food and local bookings, with a day pass in place of commission')
  .addCommand(demoCommand)
  .addCommand(mapCommand)
  .addCommand(standInCommand);

try {
  await program.parseAsync();
} catch (error) {
  console.error(`multiservice: ${(error as Error).message || (error as { code?: string }).code}`);
  process.exit(1);
}
