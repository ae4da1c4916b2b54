import type { Command } from 'commander';

import { formatCount } from '@mcg/core';

import { allQuestions } from '../../assessment/content/questionSet';
import { type Context, withDatabase, withExamples } from '../context';
import { hiddenRowsOption } from './importOptions';

const questionFiles = () => import('../questionFiles');

export function addQuestionCommands(program: Command, context: Context): void {
  const questions = program
    .command('questions')
    .description("export and load the assessment's questions and scoring key");
  withExamples(questions, 'questions export for-faculty', 'questions load for-faculty');

  const write = questions
    .command('export')
    .description('write the questions and key in use as questions.csv and key.csv')
    .argument('<folder>', 'where to write them')
    .action(async (folder: string) => {
      const { exportQuestions } = await questionFiles();
      const paths = await withDatabase(context, (db) => exportQuestions(db, folder), {
        ifMissing: 'empty',
      });
      context.print(
        `Wrote ${paths.join(' and ')}. Both show how answers are scored, so keep them from students.`
      );
    });
  withExamples(write, 'questions export for-faculty');

  const load = questions
    .command('load')
    .description('check edited questions, an edited key or both, and put them in use')
    .argument('<path...>', 'CSV, TSV or XLSX files, or their folder')
    .option('--dry-run', 'check the files, but save nothing')
    .addOption(hiddenRowsOption())
    .action(async (paths: string[], options: { dryRun?: boolean }) => {
      const { loadQuestions } = await questionFiles();
      const { set, changed, notes } = await withDatabase(
        context,
        (db) => loadQuestions(db, paths, options),
        { ifMissing: options.dryRun ? 'empty' : 'create' }
      );
      for (const note of notes) context.report(note);
      const size = `${formatCount(allQuestions(set).length, 'question')} and ${formatCount(set.specialties.length, 'specialty', 'specialties')}`;
      if (!changed) context.print(`These ${size} are in use already. Nothing changed.`);
      else if (options.dryRun) context.print(`Dry run: the ${size} are sound. Nothing was saved.`);
      else
        context.print(
          `Loaded ${size}. Students who have begun keep their questions, and results stay as they are.`
        );
    });
  withExamples(load, 'questions load for-faculty --dry-run', 'questions load key.xlsx');
}
