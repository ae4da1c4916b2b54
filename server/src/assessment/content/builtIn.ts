import frame from './data/frame.json';
import key from './data/key.json';
import questions from './data/questions.json';
import { type QuestionSet, frameSchema } from './questionSet';
import { fromTables } from './tables';

// The built-in tables pass the same checks as those that faculty edit.
export const builtInQuestionSet: QuestionSet = fromTables(frameSchema.parse(frame), {
  questions,
  key,
});
