import type { QuestionSet, Specialty } from '../content/questionSet';
import { careerFor } from './careers';
import type { Tally } from './tally';

type Goal = QuestionSet['goals'][number];

const hasFewGoalAnswers = ({ goalChoices, goalPairs }: Tally) => goalChoices.length * 2 < goalPairs;

/** The goal that was chosen more often than any other, and more often than it was passed over. */
export function findGoal(goals: Goal[], tally: Tally): Goal | null {
  if (hasFewGoalAnswers(tally)) return null;
  const times = (side: 'chosen' | 'passedOver', { id }: Goal) =>
    tally.goalChoices.filter((choice) => choice[side] === id).length;
  const beatsAllOthers = (goal: Goal) =>
    goals.every((other) => other === goal || times('chosen', other) < times('chosen', goal));
  const leader = goals.find(beatsAllOthers);
  return leader && times('chosen', leader) > times('passedOver', leader) ? leader : null;
}

/** `ranked` holds every specialty, best first. */
export function describeAim(
  goal: Goal | null,
  tally: Tally,
  ranked: [Specialty, ...Specialty[]]
): string {
  const start = `Start by exploring ${ranked[0].name}`;
  if (!goal) {
    const why = hasFewGoalAnswers(tally)
      ? ', as you answered too few of the goal questions'
      : ' in your answers';
    return `No goal stood out${why}. ${start}.`;
  }

  const aim = `Your aim is to ${goal.aim}.`;
  const noteOn = (specialty: Specialty) => careerFor(specialty, goal.id)?.goalNote;
  const note = noteOn(ranked[0]);
  if (!note?.conflict) return `${aim} ${start}.`;
  const other = ranked.find((specialty) => noteOn(specialty)?.conflict === false);
  return [
    `${aim} ${start}, but it conflicts with that aim. ${note.text}`,
    ...(other ? [`Your best fit without this conflict is ${other.name}.`] : []),
  ].join(' ');
}
