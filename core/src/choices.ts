import { z } from 'zod';

import { keySchema } from './primitives';

/** A phone adds no choice past this. */
export const MAX_CHOICES = 2000;
/** Higher, because phones that each added choices while offline must lose none when they meet. */
export const MAX_STORED_CHOICES = 5 * MAX_CHOICES;
/** The most seats that one edit names, and the most edits in one request. */
export const MAX_CHOICE_BATCH = 100;

const seatSchema = z.object({ collegeId: keySchema, courseCode: keySchema, quota: keySchema });
/** A course at a college, on one quota. */
export type Seat = z.infer<typeof seatSchema>;

export const seatKey = ({ collegeId, courseCode, quota }: Seat): string =>
  `${collegeId}\n${courseCode}\n${quota}`;

/** The names say what the choice was, should staff later remove its college or course. */
const namedSeatSchema = seatSchema.extend({ collegeName: keySchema, courseName: keySchema });
export type NamedSeat = z.infer<typeof namedSeatSchema>;

/** `addedBy` holds the ids of the edits that added the seat: several, if several phones did. */
const choiceSchema = namedSeatSchema.extend({ addedBy: z.array(keySchema) });
export type Choice = z.infer<typeof choiceSchema>;

const indexSchema = z.int().min(0).max(MAX_STORED_CHOICES);

export const choiceEditSchema = z.discriminatedUnion('type', [
  z.object({
    type: z.literal('add'),
    id: keySchema,
    seats: z.array(namedSeatSchema).max(MAX_CHOICE_BATCH),
    /** The end of the list, unless given. */
    index: indexSchema.optional(),
  }),
  z.object({ type: z.literal('move'), id: keySchema, seat: seatSchema, index: indexSchema }),
  z.object({
    type: z.literal('remove'),
    id: keySchema,
    seats: z.array(seatSchema).max(MAX_CHOICE_BATCH),
    /** The additions to take back. One that this phone has not seen keeps its seat in the list. */
    addedBy: z.array(keySchema),
  }),
]);
export type ChoiceEdit = z.infer<typeof choiceEditSchema>;
type EditOf<Type> = Extract<ChoiceEdit, { type: Type }>;

export const choiceListSchema = z.object({ version: z.string(), items: z.array(choiceSchema) });
export type ChoiceList = z.infer<typeof choiceListSchema>;
export const NO_CHOICES: ChoiceList = { version: '', items: [] };

/** `version` is that of the list which the caller holds, without these edits. */
export const choiceEditsSchema = z.object({
  version: z.string().optional(),
  edits: z.array(choiceEditSchema).max(MAX_CHOICE_BATCH),
});
export type ChoiceEdits = z.infer<typeof choiceEditsSchema>;

/** `items` is null when the list is the caller's own with the edits applied. */
export const editedChoicesSchema = choiceListSchema.extend({
  items: choiceListSchema.shape.items.nullable(),
});
export type EditedChoices = z.infer<typeof editedChoicesSchema>;

function add(choices: Choice[], { id, seats, index = choices.length }: EditOf<'add'>): Choice[] {
  const unlisted = new Map(seats.map((seat) => [seatKey(seat), { ...seat, addedBy: [id] }]));
  const list = choices.map((choice) =>
    unlisted.delete(seatKey(choice)) ? { ...choice, addedBy: [...choice.addedBy, id] } : choice
  );
  list.splice(index, 0, ...unlisted.values());
  return list;
}

function move(choices: Choice[], { seat, index }: EditOf<'move'>): Choice[] {
  const key = seatKey(seat);
  const from = choices.findIndex((choice) => seatKey(choice) === key);
  const list = [...choices];
  if (from >= 0) list.splice(index, 0, ...list.splice(from, 1));
  return list;
}

function remove(choices: Choice[], { seats, addedBy }: EditOf<'remove'>): Choice[] {
  const keys = new Set(seats.map(seatKey));
  return choices
    .map((choice) =>
      keys.has(seatKey(choice))
        ? { ...choice, addedBy: choice.addedBy.filter((id) => !addedBy.includes(id)) }
        : choice
    )
    .filter((choice) => choice.addedBy.length > 0);
}

/** The phone and the server both edit a list through this, so they come to the same list. */
export const applyChoiceEdits = (choices: Choice[], edits: readonly ChoiceEdit[]): Choice[] =>
  edits.reduce((list, edit) => {
    if (edit.type === 'add') return add(list, edit);
    return edit.type === 'move' ? move(list, edit) : remove(list, edit);
  }, choices);
