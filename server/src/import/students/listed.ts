import { email, identifier, orUnsaid } from '../cells';
import { Problems, describePlace } from '../problems';
import { readInputs } from '../read/inputs';
import type { TableOptions } from '../read/table';
import { STUDENT_COLUMNS } from './columns';

const EITHER = { required: false, identifies: true };
const KINDS = {
  students: {
    email: { ...STUDENT_COLUMNS.email, cell: orUnsaid(email), ...EITHER },
    enrollmentId: { ...STUDENT_COLUMNS.enrollmentId, cell: orUnsaid(identifier), ...EITHER },
  },
};

/** The students that a file names by e-mail, by enrollment ID or by both, as a class list does. */
export async function readListedStudents(
  path: string,
  options: Pick<TableOptions, 'hiddenRows'> = {}
) {
  const rows = (await readInputs([path], KINDS, options)).inputs.students.flat();
  const problems = new Problems();
  for (const row of rows) {
    if (!row.email && !row.enrollmentId)
      problems.inFile(describePlace(row), 'it has neither an e-mail nor an enrollment ID');
  }
  problems.throwIfAny();
  return rows;
}
