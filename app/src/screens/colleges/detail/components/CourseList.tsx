import { useState } from 'react';

import { Box } from '~/components/Box';
import { ChipChoice } from '~/components/Chip';
import { SearchBox } from '~/components/SearchBox';
import { EmptyState } from '~/components/states';
import { courseWords } from '~/data/directory/courses';
import { matchesWords } from '~/data/directory/matchesWords';
import { useIsPainted } from '~/hooks/afterPaint';

import type { CollegePage, PageCourse } from '../page';
import { CourseGroup } from './CourseGroup';

const SEARCHABLE_FROM = 8;
/** As many as a tall phone shows under the facts. The rest follow once these are painted. */
const FIRST_SCREEN_COURSES = 3;

interface CourseListProps {
  page: CollegePage;
  /** They stand at the top of the page, and so are listed here only as the result of a filter. */
  leadCourses: readonly PageCourse[];
}

export function CourseList({ page, leadCourses }: CourseListProps) {
  const { courses, tally } = page;
  const [search, setSearch] = useState('');
  const [chosenMark, setMark] = useState<string | null>(null);
  const limit = useIsPainted() ? Infinity : FIRST_SCREEN_COURSES;

  const marks = (['within', 'near'] as const).filter(
    (each) => tally[each] > 0 && tally[each] < courses.length
  );
  const mark = marks.find((each) => each === chosenMark) ?? null;
  const filtered = mark !== null || search.trim() !== '';
  const matches = matchesWords(search);
  const shown = courses.filter((course) =>
    filtered
      ? matches(courseWords(course)) && (mark === null || course.mark === mark)
      : !leadCourses.includes(course)
  );
  const painted = shown.slice(0, limit);

  function clear() {
    setSearch('');
    setMark(null);
  }

  return (
    <Box gap={12}>
      {courses.length >= SEARCHABLE_FROM && (
        <SearchBox label="Search courses" value={search} onChangeText={setSearch} />
      )}
      {marks.length > 0 && (
        <ChipChoice
          label="Courses to show"
          options={[
            { value: null, label: `All ${courses.length}` },
            ...marks.map((each) => ({ value: each, label: `${tally[each]} ${each}` })),
          ]}
          value={mark}
          onChange={setMark}
        />
      )}
      {[...new Set(painted.map(({ degree }) => degree))].map((degree) => (
        <CourseGroup
          key={degree}
          title={`${degree} courses`}
          page={page}
          courses={painted.filter((course) => course.degree === degree)}
        />
      ))}
      {courses.length === 0 && <EmptyState icon="book-open" title="No courses are listed yet" />}
      {filtered && shown.length === 0 && (
        <EmptyState
          icon="search"
          title="No courses match"
          action={{ label: 'Show all courses', onPress: clear }}
        />
      )}
    </Box>
  );
}
