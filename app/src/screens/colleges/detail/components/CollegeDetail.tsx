import { Card } from '~/components/Card';
import { DirectoryBanners } from '~/components/DirectoryBanners';
import { Hint } from '~/components/Text';
import { formatDate } from '~/components/formatDate';
import { NoticesLink } from '~/components/links';
import type { CachedDirectory } from '~/data/directory/directory';
import { listOf } from '~/data/directory/labels';
import { useAppearance } from '~/styles/appearance';

import type { CollegePage } from '../page';
import { CandidateCard } from './CandidateCard';
import { CollegeFacts, CollegeTitle } from './CollegeFacts';
import { CostCard } from './CostCard';
import { CourseGroup } from './CourseGroup';
import { CourseList } from './CourseList';

/** From this text size on, the facts under the name would push the answer off the first screen. */
const LARGE_TEXT = 1.3;

interface CollegeDetailProps {
  page: CollegePage;
  directory: CachedDirectory;
  /** What the student came for: the courses of the list's filter, or one seat. */
  lead: { courseCodes: string[]; quota?: string };
  onScrollTo: (y: number) => void;
}

export function CollegeDetail({ page, directory, lead, onScrollTo }: CollegeDetailProps) {
  const factsFirst = useAppearance().fontScale < LARGE_TEXT;
  const leadCourses = page.courses.filter(({ code }) => lead.courseCodes.includes(code));

  return (
    <>
      <DirectoryBanners />
      <CollegeTitle college={page.college} />
      {factsFirst && <CollegeFacts page={page} />}
      {leadCourses.length > 0 && (
        <CourseGroup
          title={`The ${leadCourses.length > 1 ? 'courses' : 'course'} you came for`}
          courses={leadCourses}
          lead={lead}
          page={page}
        />
      )}
      {page.year !== null && (
        <CandidateCard page={page} year={page.year} directory={directory} onScrollTo={onScrollTo} />
      )}
      {!factsFirst && <CollegeFacts page={page} />}
      <CostCard costs={page.costs} scope={{ courseCode: null, quota: null }} />
      <CourseList page={page} leadCourses={leadCourses} />
      <Card>
        <Hint>
          {page.years.length > 0
            ? `Closing ranks of ${listOf(page.years)}.`
            : 'No closing ranks have been loaded yet.'}{' '}
          Data updated {formatDate(directory.updatedAt)}. A seat count covers every quota and
          category, so only a part of it may be open to you.
        </Hint>
        <NoticesLink />
      </Card>
    </>
  );
}
