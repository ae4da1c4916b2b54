import type { AssessmentPart } from '@mcg/core';

import { optionKeyAt, optionTexts } from './options';
import type { QuestionSet } from './questionSet';

/** What a student may see. Fields are named one by one, so that no key can slip through. */
export const publicParts = (set: QuestionSet): AssessmentPart[] =>
  set.parts.map((part) => ({
    id: part.id,
    title: part.title,
    durationSec: part.durationSec,
    sections: part.sections.map(({ id, title, questions }) => ({
      id,
      title,
      questionCount: questions.length,
    })),
    questions: part.sections
      .flatMap((section) => section.questions.map((question) => ({ section, question })))
      .map(({ section, question }, index) => ({
        id: question.id,
        partId: part.id,
        sectionId: section.id,
        order: index + 1,
        text: question.text,
        options: optionTexts(set.scales, question.key).map((text, position) => ({
          key: optionKeyAt(position),
          text,
        })),
      })),
  }));
