import { startTransition, useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { ChipChoice } from '~/components/Chip';
import { SearchBox } from '~/components/TextField';
import { EmptyState } from '~/components/states';
import { courseLabel } from '~/data/directory/labels';
import { matchesWords } from '~/data/directory/matchesWords';

import { type CollegePage, type PageCourse, isInReach } from '../page';
import { CourseGroup } from './CourseGroup';

const SEARCHABLE_FROM = 8;
/** As many as a tall phone shows under the facts. The rest follow once these are painted. */
const FIRST_SCREEN_COURSES = 3;

interface CourseListProps {
  page: CollegePage;
  /** It stands at the top of the page, and so is listed here only as the result of a filter. */
  leadCourse: PageCourse | undefined;
  onOpen: (courseCode: string) => void;
}

export function CourseList({ page, leadCourse, onOpen }: CourseListProps) {
  const { courses, tally } = page;
  const [search, setSearch] = useState('');
  const [narrowed, setNarrowed] = useState(false);
  const [limit, setLimit] = useState(FIRST_SCREEN_COURSES);

  useEffect(() => {
    const frame = requestAnimationFrame(() => startTransition(() => setLimit(Infinity)));
    return () => cancelAnimationFrame(frame);
  }, []);

  const inReach = tally.within + tally.near;
  const canNarrow = inReach > 0 && inReach < courses.length;
  const onlyInReach = narrowed && canNarrow;
  const filtered = onlyInReach || search.trim() !== '';
  const matches = matchesWords(search);
  const shown = courses.filter((course) =>
    filtered
      ? matches(courseLabel(course)) && (!onlyInReach || isInReach(course))
      : course !== leadCourse
  );
  const painted = shown.slice(0, limit);

  function clear() {
    setSearch('');
    setNarrowed(false);
  }

  return (
    <View style={styles.list}>
      {courses.length >= SEARCHABLE_FROM && (
        <SearchBox label="Search courses" value={search} onChangeText={setSearch} />
      )}
      {canNarrow && (
        <ChipChoice
          label="Courses to show"
          options={[
            { value: false, label: `All ${courses.length}` },
            { value: true, label: `${inReach} in reach` },
          ]}
          value={narrowed}
          onChange={setNarrowed}
        />
      )}
      {[...new Set(painted.map(({ degree }) => degree))].map((degree) => (
        <CourseGroup
          key={degree}
          title={`${degree} courses`}
          page={page}
          courses={painted.filter((course) => course.degree === degree)}
          onOpen={onOpen}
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
    </View>
  );
}

const styles = StyleSheet.create({ list: { gap: 12 } });
