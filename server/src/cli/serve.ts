import { Command } from 'commander';
import { closeOnSignal } from './lifetime';

export const serveCommand = new Command('serve')
  .description('run the real server, with the settings listed in .env.example')
  .action(async () => {
    const settings = (await import('../operator/settings')).serveSettings();
    const { server } = await (await import('../operator/serve')).serve(settings);
    closeOnSignal(() => server.close());
  });
