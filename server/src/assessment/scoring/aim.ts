import type { QuestionSet } from '../content/questionSet';
import type { Duel } from './tally';

type Goal = QuestionSet['goals'][number];

function withMostWins(goals: Goal[], duels: Duel[]): Goal[] {
  const wins = goals.map(({ id }) => duels.filter(({ winner }) => winner === id).length);
  const most = Math.max(...wins);
  return goals.filter((_, index) => wins[index] === most);
}

/** Most wins; among tied goals, most wins against each other; then the set's order. */
function chooseGoal(goals: Goal[], duels: Duel[]): Goal | undefined {
  if (duels.length === 0) return undefined;
  const tied = withMostWins(goals, duels);
  const amongTied = duels.filter(({ loser }) => tied.some(({ id }) => id === loser));
  return withMostWins(tied, amongTied)[0];
}

export function describeAim(goals: Goal[], duels: Duel[], topSpecialty: string): string {
  const goal = chooseGoal(goals, duels);
  const start = `Start by exploring ${topSpecialty}.`;
  return goal ? `Your aim is to ${goal.aim}. ${start}` : start;
}
