import { useCallback, useState } from 'react';

import { Card } from '~/components/Card';
import { DirectoryBanners } from '~/components/DirectoryBanners';
import { NoticesLink } from '~/components/NoticesLink';
import { Text } from '~/components/Text';
import { formatDate } from '~/components/formatDate';
import type { CachedDirectory } from '~/data/directory/directory';

import type { CollegePage } from '../page';
import { listOf } from '../wording';
import { CandidateCard } from './CandidateCard';
import { CollegeFacts } from './CollegeFacts';
import { CourseGroup } from './CourseGroup';
import { CourseList } from './CourseList';
import { CourseSheet, type SheetChoice } from './CourseSheet';

interface CollegeDetailProps {
  page: CollegePage;
  directory: CachedDirectory;
  /** The seat that the student came for, if any. */
  lead: { courseCode?: string; quota?: string };
  explaining: boolean;
  onExplain: () => void;
  onChooseYear: (year: number) => void;
}

export function CollegeDetail(props: CollegeDetailProps) {
  const { page, directory, lead, explaining, onExplain, onChooseYear } = props;
  const [choice, setChoice] = useState<SheetChoice | null>(null);
  const open = useCallback(
    (courseCode: string) =>
      setChoice({ courseCode, quota: courseCode === lead.courseCode ? lead.quota : undefined }),
    [lead.courseCode, lead.quota]
  );
  const leadCourse = page.courses.find(({ code }) => code === lead.courseCode);
  const openCourse = page.courses.find(({ code }) => code === choice?.courseCode);

  return (
    <>
      <DirectoryBanners />
      <CollegeFacts page={page} />
      {leadCourse && (
        <CourseGroup
          title="The course you came for"
          courses={[leadCourse]}
          lead
          onOpen={open}
          page={page}
        />
      )}
      {page.year !== null && (
        <CandidateCard
          page={page}
          year={page.year}
          directory={directory}
          onChooseYear={onChooseYear}
        />
      )}
      <CourseList page={page} leadCourse={leadCourse} onOpen={open} />
      <Card>
        <Text size="small" color="quiet">
          {page.years.length > 0
            ? `Closing ranks of ${listOf(page.years)}.`
            : 'No closing ranks have been loaded yet.'}{' '}
          Data updated {formatDate(directory.updatedAt)}. A seat count covers every quota and
          category, so only a part of it may be open to you.
        </Text>
        <NoticesLink />
      </Card>
      {choice && openCourse && !explaining && (
        <CourseSheet
          page={page}
          course={openCourse}
          choice={choice}
          onChoose={setChoice}
          onExplain={onExplain}
          onClose={() => setChoice(null)}
        />
      )}
    </>
  );
}
