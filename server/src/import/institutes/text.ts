import { createHash } from 'node:crypto';

import { fold, stateOf } from '../spellings';
import { locate, stateOfPin } from './places';

/** MCC's free text for an institute, usually "name, address, state, PIN". */
export interface InstituteText {
  /** Follows from the key, and is the id of the college that the text makes if it matches none. */
  id: string;
  /** The whole text without case, spaces or punctuation, which differ between copies of it. */
  key: string;
  /** The text without contact details. */
  text: string;
}

export interface Institute extends InstituteText {
  /** The whole text but its closing state and PIN, spelled for comparing. */
  spelled: string;
  /** What stands before the first comma, spelled for comparing. */
  name: string;
  /** All the rest but the state, the PIN and common words, spelled for comparing. */
  address: string;
  /** The address without its town or contact details. */
  street: string;
  /** The nearest known town, for comparing. */
  town: string | undefined;
  /** The place as it is shown. */
  city: string | undefined;
  state: string | undefined;
  pin: string | undefined;
}

const PIN = /(?<!\d)[1-8]\d\d ?\d{3}(?!\d)/g;
const PHONE =
  /\b(ph|phone|tel|mob|mobile|fax|contact)\b[\s.:no-]*[\d+][\d\s()/-]*|\+?\d[\d-]{8,}\d/gi;
const WEB_ADDRESS = /\b(https?:|www\b)[^,]*/gi;
/** Copies lose an address's dots and cut its words, so all between two commas goes with it. */
const HOLDS_EMAIL = /@|gmail|yahoo|rediff|hotmail|dot(com|in|org)|at(gov|nic)in|attherate/i;

function withoutContacts(text: string): string {
  const parts = text.replace(WEB_ADDRESS, '').replace(PHONE, '').split(',');
  return parts
    .map((part, index) => {
      if (!HOLDS_EMAIL.test(part.replaceAll(' ', ''))) return part;
      const beforeEmail = part.replace(/(e-?mail\W*)?\S*(@|gmail|yahoo).*/i, '');
      return index === 0 ? beforeEmail : ` ${part.match(PIN)?.at(-1) ?? ''}`;
    })
    .join(',')
    .trim();
}

export function instituteText(asWritten: string): InstituteText {
  const key = fold(asWritten);
  const digest = createHash('sha256').update(key).digest('hex');
  return { id: `NEW-${digest.slice(0, 10).toUpperCase()}`, key, text: withoutContacts(asWritten) };
}

/** Whether an import made the id up, for want of MCC's code. */
export const isMadeUpId = (id: string): boolean => /^NEW-[\dA-F]{10}$/.test(id);

const gapsIn = (text: string) => text.match(/\p{L} (?=\p{L})/gu)?.length ?? 0;
const isInCapitals = (text: string) => Number(text === text.toUpperCase());

/** Of two copies of one text, the one with fewer cut words comes first, then the one in mixed case. */
export const byLegibility = ({ text }: InstituteText, { text: other }: InstituteText): number =>
  gapsIn(text) - gapsIn(other) ||
  isInCapitals(text) - isInCapitals(other) ||
  text.localeCompare(other);

const SPELLINGS: [RegExp, string][] = [
  [/govt/g, 'government'],
  [/hospitals/g, 'hospital'],
  [/speciality/g, 'specialty'],
  [/center/g, 'centre'],
  [/shree|shri/g, 'sri'],
  [/mahatmagandhi(missions?|memorial)/g, 'mgm'],
  [/and/g, ''],
  [/postgraduateinstituteofmedicaleducationresearch/g, 'pgimer'],
  [/employeesstateinsurancecorporation/g, 'esic'],
];

export const spelledForComparing = (text: string): string =>
  SPELLINGS.reduce((spelled, [from, to]) => spelled.replace(from, to), fold(text));

const COMMON_WORDS =
  /government|medical|college|hospital|district|institute(of)?|sciences?|research|centre|general|civil|headquarters?|autonomous|state|subdivision(al)?|taluka?|area|(super|multi)?specialty|road|near|opposite/g;

/** What is left of a spelled text without the words that any institute may have. */
export const withoutCommonWords = (spelled: string): string => spelled.replace(COMMON_WORDS, '');

const without = (spelled: string, parts: readonly string[]) =>
  parts.reduce((rest, part) => rest.replaceAll(spelledForComparing(part), ''), spelled);

export function parseInstitute({ id, key, text }: InstituteText): Institute {
  const [firstPart = '', ...parts] = text.split(',');
  const lastPart = parts.at(-1)?.replaceAll(' ', '') ?? '';
  const pin = (lastPart.match(PIN) ?? text.match(PIN))?.at(-1)?.replace(' ', '');
  const states = parts.flatMap((part) => stateOf(part.replace(/\d/g, '')) ?? []);
  const ofPin = pin && stateOfPin(pin);
  // An address may still end in the state that its own was carved from.
  const confirmsPin = ofPin && fold(text).includes(fold(ofPin));
  const named = confirmsPin ? ofPin : (states.at(-1) ?? ofPin);
  const { town, city } = locate(text, named, pin);
  const state = named ?? town?.state;
  const ending = new RegExp(`(${spelledForComparing(state ?? '')})?(nct)?(${pin ?? ''})?$`);
  const spelled = spelledForComparing(key).replace(ending, '');
  const address = withoutCommonWords(without(spelled, [firstPart, pin ?? '', state ?? '']));
  const name = spelledForComparing(firstPart);
  const places = [pin ?? '', state ?? '', ...(town?.names ?? [])];
  const street = withoutCommonWords(
    without(spelledForComparing(text), [firstPart, ...places])
  ).replace(/nct$/, '');
  return { id, key, text, spelled, name, address, street, town: town?.names[0], city, state, pin };
}
