import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { eligibleCategories, isMccCode } from '@mcg/core';

import { Button } from '~/components/Button';
import { ChipChoice } from '~/components/Chip';
import { Disclaimer } from '~/components/Disclaimer';
import { Sheet } from '~/components/Sheet';
import { Text } from '~/components/Text';
import { TRACK_RECORD_TITLE, TrackRecordSheet } from '~/components/TrackRecordSheet';
import { ChoiceButton } from '~/components/choices/ChoiceButton';
import { EmptyState } from '~/components/states';
import { useEntitled } from '~/data/account/useStudent';
import { namedSeat } from '~/data/choices/edits';
import { courseLabel, quotaLabel } from '~/data/directory/labels';

import { type CollegePage, type PageCourse, type QuotaSeat, openingSeat } from '../page';
import { chartLines, roundTable } from '../rounds';
import type { SeatYear } from '../seatHistory';
import { categoriesLabel, peersLabel, seatsLabel } from '../wording';
import { CostCard } from './CostCard';
import { Neighbours } from './Neighbours';
import { RoundChart } from './RoundChart';
import { RoundTables } from './RoundTables';
import { SeatVerdict } from './SeatVerdict';
import { Section } from './Section';

/** What is left out follows the page. */
export interface SheetChoice {
  courseCode: string;
  quota?: string;
  year?: number;
}

interface SeatDetailProps {
  page: CollegePage;
  course: PageCourse;
  seat: QuotaSeat;
  entry: SeatYear;
}

function SeatDetail({ page, course, seat, entry }: SeatDetailProps) {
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
      <SeatVerdict seat={seat} entry={entry} page={page} />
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
      {entry.closing && !separate && (
        <Neighbours
          seat={{ collegeId: college.id, courseCode, quota, year }}
          peers={peersLabel(quota, entry)}
          page={page}
          rank={rank}
        />
      )}
    </>
  );
}

interface CourseSheetProps {
  page: CollegePage;
  course: PageCourse;
  choice: SheetChoice;
  onChoose: (choice: SheetChoice) => void;
  onExplain: () => void;
  onClose: () => void;
}

export function CourseSheet({
  page,
  course,
  choice,
  onChoose,
  onExplain,
  onClose,
}: CourseSheetProps) {
  const seat = course.quotas.find(({ quota }) => quota === choice.quota) ?? openingSeat(course);
  const entry = seat?.history.find(({ year }) => year === (choice.year ?? page.year));
  const [showsRecord, setShowsRecord] = useState(false);
  return (
    <>
      <Sheet title={courseLabel(course)} onClose={onClose} tall={seat !== undefined}>
        <View style={styles.content}>
          <Text size="small" color="quiet" maxScale={1.5}>
            {seatsLabel(course.seats)} · {page.college.name}
            {isMccCode(page.college.id) && ` · MCC code ${page.college.id}`}
          </Text>
          {seat && entry ? (
            <>
              {course.quotas.length > 1 && (
                <ChipChoice
                  label="Quota"
                  options={course.quotas.map(({ quota }) => ({
                    value: quota,
                    label: quotaLabel(quota),
                  }))}
                  value={seat.quota}
                  onChange={(quota) => onChoose({ ...choice, quota })}
                />
              )}
              {page.years.length > 1 && (
                <ChipChoice
                  label="Year"
                  options={[...page.years]
                    .reverse()
                    .map((year) => ({ value: year, label: String(year) }))}
                  value={entry.year}
                  onChange={(year) => onChoose({ ...choice, year })}
                />
              )}
              <SeatDetail page={page} course={course} seat={seat} entry={entry} />
              {seat.rank !== null && (
                <Button
                  label={TRACK_RECORD_TITLE}
                  variant="plain"
                  icon="bar-chart-2"
                  onPress={() => setShowsRecord(true)}
                />
              )}
              <Button
                label="What the words mean"
                variant="plain"
                icon="help-circle"
                onPress={onExplain}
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
        </View>
      </Sheet>
      {showsRecord && entry && (
        <TrackRecordSheet
          candidate={page.candidate}
          year={entry.year}
          onClose={() => setShowsRecord(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({ content: { gap: 10 } });
