import { Command } from 'commander';

export const backupCommand = new Command('backup')
  .description('write the whole database, photos included, to a new file (needs pg_dump)')
  .argument('<file>', 'the file to create')
  .action(async (file: string) => {
    const { storageSettings } = await import('../operator/settings');
    await (await import('../operator/backup')).backUp(storageSettings(), file);
    console.log(`Backed up to ${file}. Also keep the newest erased.jsonl from DATA_DIR.`);
  });

export const restoreCommand = new Command('restore')
  .description('fill an empty database from a backup, and apply later erasures again')
  .argument('<file>', 'a file that `multiservice backup` wrote')
  .action(async (file: string) => {
    const { storageSettings } = await import('../operator/settings');
    await (await import('../operator/backup')).restore(storageSettings(), file);
    console.log('Restored. Everyone whom the journal names is erased.');
  });
