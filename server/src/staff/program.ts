import { Command, CommanderError } from 'commander';

import { messageOf } from '../import/problems';
import { addBackupCommand } from './commands/backup';
import { addCollegeCommands } from './commands/colleges';
import { addCopyCommand } from './commands/copyToPostgres';
import { addExportCommands } from './commands/export';
import { addImportCommand } from './commands/import';
import { addInstituteCommand } from './commands/institute';
import { addQuestionCommands } from './commands/questions';
import { addQuotaCommands } from './commands/quotas';
import { addRemoveCommands } from './commands/remove';
import { addResultCommands } from './commands/results';
import { addServeCommand, serveForTrying } from './commands/serve';
import { addStudentCommands } from './commands/students';
import { type Context, PROGRAM, withExamples } from './context';

const SETTINGS = `
Settings, as environment variables:
  DATA_DIR      the folder of the embedded database
  DATABASE_URL  a PostgreSQL database, in place of the embedded one
  PORT, HOST    where the server listens (3000 on 127.0.0.1)`;

function createProgram(context: Context): Command {
  const program = new Command(PROGRAM)
    .description(
      'The server and staff commands of Medical College Guide. With no command, it serves the ' +
        'app for trying it out, and puts sample data into a new embedded database.'
    )
    .exitOverride()
    .showHelpAfterError('Add --help to see examples.')
    .configureOutput({
      writeOut: (text) => context.print(text.replace(/\n$/, '')),
      writeErr: (text) => context.report(text.replace(/\n$/, '')),
    })
    .addHelpText('after', SETTINGS);
  addServeCommand(program, context);
  addImportCommand(program, context);
  addCollegeCommands(program, context);
  addExportCommands(program, context);
  addStudentCommands(program, context);
  addInstituteCommand(program, context);
  addQuotaCommands(program, context);
  addRemoveCommands(program, context);
  addQuestionCommands(program, context);
  addResultCommands(program, context);
  addBackupCommand(program, context);
  addCopyCommand(program, context);
  return withExamples(program, 'import data/ class-2027.xlsx', 'students list', 'serve');
}

/** Gives the exit status. A server goes on running after that. */
export async function runCommandLine(args: string[], context: Context): Promise<number> {
  try {
    if (args.length === 0) await serveForTrying(context);
    else await createProgram(context).parseAsync(args, { from: 'user' });
    return 0;
  } catch (error) {
    if (error instanceof CommanderError) return error.exitCode;
    context.report(messageOf(error));
    return 1;
  }
}
