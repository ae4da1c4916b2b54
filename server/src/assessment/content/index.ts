export { builtInQuestionSet } from './builtIn';
export { withBuiltInText } from './builtInText';
export { publicParts } from './publicParts';
export { type QuestionSet, questionSetSchema } from './questionSet';
export { fromTables, toTables } from './tables';
