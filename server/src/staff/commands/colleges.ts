import type { Command } from 'commander';

import { DEGREES, formatCount } from '@mcg/core';

import { type Draft, readDraft } from '../../directory/edit/draft';
import { identifier, readAs, text } from '../../import/cells';
import { teachCourseLabel } from '../../import/courseLabels';
import { mergerFor } from '../../import/institutes/merge';
import { refile } from '../../import/institutes/refile';
import { likelyPairs, reviewSheet } from '../../import/institutes/review';
import { toCsv, writePrivateFile } from '../../import/privateFiles';
import { quoted } from '../../import/problems';
import { degreeOf } from '../../import/spellings';
import { type Context, PROGRAM, connect, parseWith, withExamples } from '../context';
import { YES, editDirectory } from '../editDirectory';

function mergeColleges(draft: Draft, one: string, other: string): string {
  function named(id: string) {
    const college = draft.colleges.get({ id });
    if (!college) throw new Error(`There is no college ${quoted(id)}.`);
    return `${id} ${college.name} (${college.state})`;
  }
  [one, other].forEach(named);
  if (one === other) throw new Error('Name two different colleges.');
  const { formerId, collegeId } = mergerFor(draft)(one, other);
  const what = `${named(formerId)} into ${named(collegeId)}`;
  refile(draft);
  return what;
}

/** The commands with which staff settle what an import cannot tell. */
export function addCollegeCommands(program: Command, context: Context): void {
  const review = program
    .command('review')
    .description(
      'write the pairs of colleges that may be the same, as a sheet to answer and import'
    )
    .argument('<file>', 'a new CSV file')
    .action(async (file: string) => {
      await using db = await connect(context);
      const pairs = likelyPairs(await readDraft(db));
      if (pairs.length === 0) return context.print('No pair of colleges is in question.');
      await writePrivateFile(file, toCsv(reviewSheet(pairs)));
      context.print(
        `Wrote ${formatCount(pairs.length, 'pair')} to ${file}. Put yes or no in the column "same", ` +
          `or leave it blank if you cannot tell. Then run: ${PROGRAM} import ${file}`
      );
    });
  withExamples(review, 'review review.csv');

  const merge = program
    .command('merge')
    .description("make two colleges one, as after a change of MCC's code")
    .argument('<id>', 'the college that goes', parseWith(identifier))
    .argument('<into>', 'the college that takes its closing ranks', parseWith(identifier))
    .option(...YES)
    .action((id: string, into: string, { yes }: { yes?: boolean }) =>
      editDirectory(context, { yes, does: 'merges', did: 'Merged', noun: 'merge' }, (draft) =>
        mergeColleges(draft, id, into)
      )
    );
  withExamples(merge, 'merge 901858 902793 --yes');

  const degrees = DEGREES.join(', ');
  const teach = program
    .command('teach')
    .description('say which course a label in the allotments stands for, once for all files')
    .argument('<label>', 'the label, as the import quoted it', parseWith(text))
    .argument('<degree>', degrees, parseWith(readAs(`one of ${degrees}`, degreeOf)))
    .argument('<specialty>', 'a known specialty, or the name of a new one', parseWith(text))
    .action(async (label: string, degree: string, name: string) => {
      await using db = await connect(context, 'create');
      const course = await teachCourseLabel(db, label, degree, name);
      context.print(
        `${quoted(label)} now stands for ${course.degree} ${course.name}. Run the import again.`
      );
    });
  withExamples(teach, 'teach "M.D. (CHEST MED.)" MD "Respiratory Medicine"');
}
