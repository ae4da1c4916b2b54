import type { Course, Findings } from '@mcg/core';

export const MAX_SCORE = 100;
export const SCORE_NOTE = `A score, from 0 to ${MAX_SCORE}, shows how closely your answers follow a specialty’s daily work. It is not a percentage or a probability.`;

export interface Leader {
  specialty: string;
  rank: number;
  score: number;
  reason: string;
  courseNames: string[];
}

/**
 * `suggestions` repeats the caveats and the top three's reasons. This gives each sentence one
 * place, the same on the screen and in the PDF.
 */
export function arrange({ suggestions, caveats, topThree, specialtyRanks }: Findings) {
  const lines = topThree.map(({ line }) => line);
  const uncautioned = suggestions.filter((text) => !caveats.includes(text));
  const firstLine = Math.max(
    0,
    uncautioned.findIndex((text) => lines.includes(text))
  );
  return {
    /** What is said of the top three together, such as that they scored close. */
    leaderNotes: uncautioned.slice(0, firstLine),
    leaders: topThree.flatMap(({ specialty, reason, courseNames }): Leader[] =>
      specialtyRanks
        .filter((ranked) => ranked.specialty === specialty)
        .map((ranked) => ({
          ...ranked,
          reason: reason.charAt(0).toUpperCase() + reason.slice(1),
          courseNames,
        }))
    ),
    advice: uncautioned.slice(firstLine).filter((text) => !lines.includes(text)),
  };
}

const spelling = (name: string) =>
  name
    .toLowerCase()
    .replace(/&/g, 'and')
    .replace(/[\s.-]/g, '');

/** The specialty's courses in every degree. Faculty and staff type the two lists apart. */
export function courseCodesOf({ courseNames }: Leader, courses: Course[]): string[] {
  const wanted = new Set(courseNames.map(spelling));
  return courses.filter(({ name }) => wanted.has(spelling(name))).map(({ code }) => code);
}
