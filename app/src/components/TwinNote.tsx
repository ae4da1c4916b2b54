import { isMccCode } from '@mcg/core';

import type { ListedCollege } from '~/data/directory/college';
import { byDegreeAndName } from '~/data/directory/labels';
import { useColleges } from '~/data/directory/useColleges';
import { useDirectory } from '~/data/directory/useDirectory';

import { Text } from './Text';

/** What tells twins apart: `MCC code 700118 · MD, MS`. */
export function CodeAndDegrees({
  college,
}: {
  college: Pick<ListedCollege, 'id' | 'courseCodes'>;
}) {
  const courses = useDirectory().data?.courses ?? [];
  const offered = courses.filter(({ code }) => college.courseCodes.includes(code));
  const degrees = [...new Set(offered.sort(byDegreeAndName).map(({ degree }) => degree))];
  const code = `${isMccCode(college.id) ? 'MCC code' : 'ID'} ${college.id}`;
  return (
    <Text size="tiny" weight="medium" color="quiet">
      {degrees.length > 0 ? `${code} · ${degrees.join(', ')}` : code}
    </Text>
  );
}

/** Goes under a college's name, and shows only if another college looks the same. */
export function TwinNote({ collegeId }: { collegeId: string }) {
  const college = useColleges().data?.find(({ id }) => id === collegeId);
  return college?.twins.length ? <CodeAndDegrees college={college} /> : null;
}
