import {
  amount,
  SERVICE_TYPES,
  VEHICLE_CLASSES,
  type ServiceType,
  type VehicleClass,
} from '@multiservice/domain';
import { Argument, Command } from 'commander';
import { readAs } from './arguments';

type Flags = Partial<Record<'dayPass' | 'base' | 'perKm' | 'perMin', number>>;

const readRate = (typed: string): number => (typed === '0' ? 0 : readAs(amount)(typed));

export const feesCommand = new Command('fees').description('see and change fares and day passes');

feesCommand
  .command('show')
  .description('list every fee, in dong')
  .action(async () => {
    const { withServer } = await import('../operator/with-server');
    console.table(await withServer((await import('../operator/fees')).listFees));
  });

feesCommand
  .command('set')
  .description('change fees at once; live orders keep their price')
  .addArgument(new Argument('<service>', 'the service').choices(SERVICE_TYPES))
  .addArgument(new Argument('[class]', 'one vehicle class, or else all').choices(VEHICLE_CLASSES))
  .option('--day-pass <dong>', "a provider's fee for one day", readAs(amount))
  .option('--base <dong>', 'the fixed part of a fare', readRate)
  .option('--per-km <dong>', 'the rate for each kilometre', readRate)
  .option('--per-min <dong>', 'the rate for each minute', readRate)
  .action(async (service: ServiceType, vehicleClass: VehicleClass | undefined, flags: Flags) => {
    const { withServer } = await import('../operator/with-server');
    const { setFees } = await import('../operator/fees');
    const changes = {
      dayPassVnd: flags.dayPass,
      baseVnd: flags.base,
      perKmVnd: flags.perKm,
      perMinVnd: flags.perMin,
    };
    console.table(await withServer((server) => setFees(server, service, vehicleClass, changes)));
  });
