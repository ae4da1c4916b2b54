import { useState } from 'react';

import { eligibleCategories, isMccCode } from '@mcg/core';

import { Box } from '~/components/Box';
import { Button } from '~/components/Button';
import { ChipChoice } from '~/components/Chip';
import { Disclaimer } from '~/components/Disclaimer';
import { GlossarySheet } from '~/components/GlossarySheet';
import { Sheet } from '~/components/Sheet';
import { Hint } from '~/components/Text';
import { TRACK_RECORD_TITLE, TrackRecordSheet } from '~/components/TrackRecordSheet';
import { ChoiceButton } from '~/components/choices/ChoiceButton';
import { EmptyState } from '~/components/states';
import { useEntitled } from '~/data/account/useStudent';
import { namedSeat } from '~/data/choices/edits';
import { courseLabel, quotaLabel } from '~/data/directory/labels';

import { type CollegePage, type PageCourse, type ShownSeat, openingSeat } from '../page';
import { chartLines, roundTable } from '../rounds';
import { categoriesLabel, seatsLabel } from '../wording';
import { CostCard } from './CostCard';
import { Neighbours } from './Neighbours';
import { RoundChart } from './RoundChart';
import { RoundTables } from './RoundTables';
import { SeatVerdict } from './SeatVerdict';
import { Section } from './Section';

function SeatDetail(shown: ShownSeat) {
  const { page, course, seat, entry } = shown;
  const canChoose = useEntitled('rankScope');
  const courseCode = course.code;
  const { candidate, college, costs } = page;
  const { quota, rank, access } = seat;
  const { year } = entry;
  const lines = chartLines(seat.history, candidate, year);
  const separate = access === 'separateMerit';
  const own = separate ? [] : eligibleCategories(candidate.category, candidate.pwd);
  return (
    <>
      <SeatVerdict {...shown} />
      {canChoose && (
        <ChoiceButton
          seat={namedSeat({ collegeId: college.id, courseCode, quota, college, course })}
        />
      )}
      {rank !== null && <Disclaimer />}
      {lines.length > 0 && (
        <Section title="Closing rank by round" caption={categoriesLabel(candidate)}>
          <RoundChart lines={lines} rank={rank} />
        </Section>
      )}
      <Section title="Fee, stipend and bond">
        <CostCard costs={costs} scope={{ courseCode, quota }} />
      </Section>
      {entry.cutoffs.length > 0 && (
        <Section
          title={`Every category in ${year}`}
          caption={separate ? undefined : 'Your categories are ticked'}
        >
          <RoundTables
            table={roundTable(entry, own)}
            counted={access === 'own' ? entry.closing : null}
          />
        </Section>
      )}
      {entry.closing && !separate && <Neighbours {...shown} />}
    </>
  );
}

interface CourseSheetProps {
  page: CollegePage;
  course: PageCourse;
  /** The quota to open at, in place of the one that earned the course its mark. */
  leadQuota?: string;
  onClose: () => void;
}

export function CourseSheet({ page, course, leadQuota, onClose }: CourseSheetProps) {
  const [chosenQuota, setQuota] = useState(leadQuota);
  const [chosenYear, setYear] = useState<number>();
  const [above, setAbove] = useState<'record' | 'glossary' | null>(null);
  const seat = course.quotas.find(({ quota }) => quota === chosenQuota) ?? openingSeat(course);
  const entry = seat?.history.find(({ year }) => year === (chosenYear ?? page.year));
  const quotas = course.quotas.map(({ quota }) => ({ value: quota, label: quotaLabel(quota) }));
  const years = page.years.map((year) => ({ value: year, label: String(year) })).reverse();
  return (
    <>
      <Sheet title={courseLabel(course)} onClose={onClose} tall={seat !== undefined}>
        <Box gap={10}>
          <Hint maxScale={1.5}>
            {seatsLabel(course.seats)} · {page.college.name}
            {isMccCode(page.college.id) && ` · MCC code ${page.college.id}`}
          </Hint>
          {seat && entry ? (
            <>
              {quotas.length > 1 && (
                <ChipChoice label="Quota" options={quotas} value={seat.quota} onChange={setQuota} />
              )}
              {years.length > 1 && (
                <ChipChoice label="Year" options={years} value={entry.year} onChange={setYear} />
              )}
              <SeatDetail page={page} course={course} seat={seat} entry={entry} />
              {seat.rank !== null && (
                <Button
                  label={TRACK_RECORD_TITLE}
                  variant="plain"
                  icon="bar-chart-2"
                  onPress={() => setAbove('record')}
                />
              )}
              <Button
                label="What the words mean"
                variant="plain"
                icon="help-circle"
                onPress={() => setAbove('glossary')}
              />
            </>
          ) : (
            <>
              <EmptyState
                icon="bar-chart-2"
                title="No closing ranks on record"
                hint="The course may be new, or filled through counselling that this data does not cover."
              />
              <CostCard costs={page.costs} scope={{ courseCode: course.code, quota: null }} />
            </>
          )}
        </Box>
      </Sheet>
      {above === 'glossary' && <GlossarySheet onClose={() => setAbove(null)} />}
      {above === 'record' && entry && (
        <TrackRecordSheet
          candidate={page.candidate}
          year={entry.year}
          onClose={() => setAbove(null)}
        />
      )}
    </>
  );
}
