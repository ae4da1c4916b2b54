import {
  type Candidate,
  type Choice,
  SEPARATE_MERIT_QUOTA,
  formatCount,
  formatNumber,
  isMccCode,
  seatKey,
} from '@mcg/core';

import type { SeatFacts } from '~/data/choices/seatFacts';
import { indexesOf, presentSeat } from '~/data/choices/useChoices';
import type { CachedDirectory } from '~/data/directory/directory';
import {
  courseLabel,
  placeAfterName,
  quotaAfterCourse,
  roundsLabel,
} from '~/data/directory/labels';
import { type Step, type WellFrom, stepOf } from '~/data/directory/marks';
import { missingRounds } from '~/data/directory/missingRounds';

/** The choices, with all that they are read against. */
export interface MarkedList {
  choices: Choice[];
  candidate: Candidate;
  directory: CachedDirectory;
  year: number;
  facts: Map<string, SeatFacts | null>;
  /** Null when no seat can be Well within. */
  wellFrom: WellFrom;
}

/** One choice in words, for its row on the screen and in the PDF. */
export interface ChoiceLine {
  college: string;
  place: string;
  code: string;
  course: string;
  closingRank: number | null;
  step: Step | null;
  /** Why it has no mark, or why its mark may mislead. */
  note: string;
}

function stepFor(
  seat: SeatFacts | null | undefined,
  { candidate, wellFrom }: MarkedList
): Step | null {
  const { rank, quotas } = candidate;
  if (!seat?.closingRank || rank === null) return null;
  const isOwn = quotas.includes(seat.quota) && seat.quota !== SEPARATE_MERIT_QUOTA;
  return isOwn ? stepOf(rank, seat.closingRank, wellFrom) : null;
}

function noteOn(seat: SeatFacts, { candidate, directory, year }: MarkedList): string {
  if (seat.quota === SEPARATE_MERIT_QUOTA) return 'Follows a separate merit list';
  if (!candidate.quotas.includes(seat.quota)) return 'Not one of your quotas';
  const missing = missingRounds(directory, year, seat.courseCode);
  if (missing.length > 0) return `Incomplete: the data lacks ${roundsLabel(missing)}`;
  return seat.closingRank === null ? `No closing rank in your categories in ${year}` : '';
}

export function lineOf(choice: Choice, index: number, list: MarkedList): ChoiceLine {
  const merges = list.directory.mergedColleges;
  const seat = presentSeat(choice, merges);
  const facts = list.facts.get(seatKey(seat));
  const first = indexesOf(list.choices, merges).get(seatKey(seat)) ?? index;
  const course = facts ? courseLabel(facts.course) : choice.courseName;
  const notes = [
    facts === null && 'No longer in your institute’s data',
    first < index && `The same seat as no. ${formatNumber(first + 1)}`,
    facts && noteOn(facts, list),
  ];
  return {
    college: facts?.college.name ?? choice.collegeName,
    place: facts ? placeAfterName(facts.college) : '',
    code: isMccCode(seat.collegeId) ? seat.collegeId : '',
    course: [course, ...quotaAfterCourse(seat.quota, course)].join(' · '),
    closingRank: facts?.closingRank ?? null,
    step: stepFor(facts, list),
    note: notes.filter(Boolean).join('. '),
  };
}

/** What the list would have done with the student's rank. */
export function summaryOf(list: MarkedList): string {
  const { choices, candidate, directory, year, facts } = list;
  if (candidate.rank === null) {
    return 'Enter your rank in Rank Scope to see which choices were within reach.';
  }
  const seats = choices.map((choice) =>
    facts.get(seatKey(presentSeat(choice, directory.mergedColleges)))
  );
  const steps = seats.map((seat) => stepFor(seat, list));
  const first = steps.findIndex((step) => step === 'within' || step === 'well');
  const outcome =
    first < 0
      ? 'none of these choices was within reach'
      : `the first choice within reach was no. ${formatNumber(first + 1)}`;

  // A seat whose data lacks a round may have been within reach in that round.
  const passedOver = first < 0 ? seats : seats.slice(0, first);
  const partialCourses = [...new Set(passedOver.map((seat) => seat?.courseCode))].filter(
    (code) => code && missingRounds(directory, year, code).length > 0
  );
  const incomplete = passedOver.filter((seat) => partialCourses.includes(seat?.courseCode)).length;

  return [
    `With your rank in ${year}, ${outcome}.`,
    incomplete > 0 &&
      `The data is incomplete for ${formatCount(incomplete, 'choice')}${first < 0 ? '' : ' above it'}.`,
    !steps.includes('well') && 'No choice is Well within.',
  ]
    .filter(Boolean)
    .join(' ');
}
