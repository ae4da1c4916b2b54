export { builtInQuestionSet } from './builtIn';
export { publicParts } from './publicParts';
export { type QuestionSet, questionSetSchema } from './questionSet';
export type { Table } from './table';
export { fromTables, toTables } from './tables';
