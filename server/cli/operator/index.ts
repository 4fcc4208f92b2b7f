import { Option, type Command } from 'commander';

import { fileCommand, marketOption } from '@/server/cli/files';
import { parseDate } from '@/server/files';

function withProject(command: Command): Command {
  return command.addOption(new Option('--project <id>', 'the Firebase project').env('NECKLINE_PROJECT'));
}

/** The commands that need Firestore. Each loads Firebase only when it runs, so the others start quickly. */
export function addOperatorCommands(program: Command): void {
  withProject(fileCommand(program, 'import'))
    .description('check exchange files and store them')
    .addOption(marketOption('; also allows half a day'))
    .option('--replace', 'replace stored prices or index closes that differ')
    .option('--dry-run', 'check the files and store nothing')
    .action(async (paths, flags) => (await import('./import')).runImport(paths, flags));

  withProject(program.command('publish'))
    .description('run the nightly scan now')
    .option('--force', 'publish even what is already live or was rolled back')
    .action(async (flags) => (await import('./publish')).runPublish(flags));

  withProject(program.command('status'))
    .description('show what is stored, published and missing')
    .action(async (flags) => (await import('./status')).runStatus(flags));

  withProject(program.command('rollback'))
    .description('withdraw the latest snapshot and restore the one before it')
    .action(async (flags) => (await import('./rollback')).runRollback(flags));

  const closure = program.command('closure').description('keep market closures that the calendar lacks');
  withProject(closure.command('add'))
    .description('mark a weekday as closed')
    .argument('<date>', 'the day', parseDate)
    .action(async (date, flags) => (await import('./closure')).runAddClosure(date, flags));
  withProject(closure.command('remove'))
    .description('take back a closure that you added')
    .argument('<date>', 'the day', parseDate)
    .action(async (date, flags) => (await import('./closure')).runRemoveClosure(date, flags));
}
