export { builtInQuestionSet } from './builtIn';
export { publicParts } from './publicParts';
export { type QuestionSet, questionSetSchema } from './questionSet';
export { fromTables, toTables } from './tables';
