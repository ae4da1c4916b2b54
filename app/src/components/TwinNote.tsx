import type { TextProps } from 'react-native';

import { isMccCode } from '@mcg/core';

import type { Twin } from '~/data/directory/collegeIndex';
import { byDegree } from '~/data/directory/labels';
import { useListedCollege } from '~/data/directory/useCollege';
import { useDirectory } from '~/data/directory/useDirectory';

import { Caption } from './Text';

type Styled = Pick<TextProps, 'style'>;

/** What tells twins apart: `MCC code 700118 · MD, MS`. */
export function CodeAndDegrees({ college, style }: { college: Twin } & Styled) {
  const courses = useDirectory().data?.courses ?? [];
  const offered = courses.filter(({ code }) => college.courseCodes.includes(code));
  const degrees = [...new Set(offered.map(({ degree }) => degree))].sort(byDegree);
  const code = `${isMccCode(college.id) ? 'MCC code' : 'ID'} ${college.id}`;
  return (
    <Caption weight="medium" style={style}>
      {degrees.length > 0 ? `${code} · ${degrees.join(', ')}` : code}
    </Caption>
  );
}

/** Goes under a college's name, and shows only if another college looks the same. */
export function TwinNote({ collegeId, style }: { collegeId: string } & Styled) {
  const college = useListedCollege(collegeId);
  return college?.twins.length ? <CodeAndDegrees college={college} style={style} /> : null;
}
