import type { Command } from 'commander';

import { formatCount } from '@mcg/core';

import { allQuestions } from '../../assessment/content/questionSet';
import { type Context, connect, hiddenRowsOption, withExamples } from '../context';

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
      await using db = await connect(context, 'empty');
      const paths = await exportQuestions(db, folder);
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
      await using db = await connect(context, options.dryRun ? 'empty' : 'create');
      const { set, changed, notes } = await loadQuestions(db, paths, options);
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
