import { fold } from '../spellings';
import { TOWNS } from './towns';

/** The first three digits of a PIN, where they belong to one state alone. */
// prettier-ignore
const PIN_RANGES: [first: number, last: number, state: string][] = [
  [110, 110, 'Delhi'], [121, 136, 'Haryana'], [140, 152, 'Punjab'], [171, 177, 'Himachal Pradesh'],
  [180, 193, 'Jammu and Kashmir'], [194, 194, 'Ladakh'], [201, 243, 'Uttar Pradesh'],
  [248, 249, 'Uttarakhand'], [250, 261, 'Uttar Pradesh'], [263, 263, 'Uttarakhand'],
  [271, 285, 'Uttar Pradesh'], [301, 345, 'Rajasthan'], [360, 395, 'Gujarat'], [403, 403, 'Goa'],
  [400, 445, 'Maharashtra'], [450, 488, 'Madhya Pradesh'], [490, 497, 'Chhattisgarh'],
  [500, 509, 'Telangana'], [515, 535, 'Andhra Pradesh'], [560, 591, 'Karnataka'],
  [600, 604, 'Tamil Nadu'], [606, 643, 'Tamil Nadu'], [670, 695, 'Kerala'], [737, 737, 'Sikkim'],
  [700, 743, 'West Bengal'], [744, 744, 'Andaman and Nicobar Islands'], [751, 770, 'Odisha'],
  [781, 788, 'Assam'], [790, 792, 'Arunachal Pradesh'], [793, 794, 'Meghalaya'],
  [795, 795, 'Manipur'], [796, 796, 'Mizoram'], [797, 798, 'Nagaland'], [799, 799, 'Tripura'],
  [800, 812, 'Bihar'], [825, 835, 'Jharkhand'], [841, 855, 'Bihar'],
];

export function stateOfPin(pin: string): string | undefined {
  if (pin.startsWith('39623')) return 'Dadra and Nagar Haveli and Daman and Diu';
  const district = Number(pin.slice(0, 3));
  return PIN_RANGES.find(([first, last]) => district >= first && district <= last)?.[2];
}

interface Town {
  /** The present name comes first. */
  names: string[];
  state: string;
  /** The digits with which the PINs of the town itself begin. */
  pins: string[];
}

const BY_SPELLING = new Map<string, Town[]>();
const BY_PIN = new Map<string, Town>();
for (const [state, towns] of Object.entries(TOWNS)) {
  for (const entry of towns.split(/,\s+/)) {
    const names = entry.replace(/ \d.*/, '').split('/');
    const town = { names, state, pins: entry.match(/\d+/g) ?? [] };
    for (const name of names.map(fold))
      BY_SPELLING.set(name, [...(BY_SPELLING.get(name) ?? []), town]);
    for (const pin of town.pins) BY_PIN.set(pin, town);
  }
}

const townNamed = (name: string, state: string | undefined) => {
  const towns = BY_SPELLING.get(fold(name)) ?? [];
  if (state) return towns.find((town) => town.state === state);
  return towns.length === 1 ? towns[0] : undefined;
};

/** The present name of a town that has had several, such as Mumbai for Bombay. */
export const presentTownName = (name: string, state: string): string =>
  townNamed(name, state)?.names[0] ?? name;

/** A town before one of these words is where a road leads, or part of some other name. */
const NOT_THE_PLACE =
  /^(roads?|rd|marg|highway|hwy|bypass|expressway|main|gate|x|kalan|khurd|university)$/i;
const MAX_WORDS_IN_A_TOWN = 3;

function townsIn(text: string, state: string | undefined): Town[] {
  const words = text.match(/\p{L}+/gu) ?? [];
  const found: Town[] = [];
  for (let at = 0; at < words.length; at++) {
    for (let count = MAX_WORDS_IN_A_TOWN; count > 0; count--) {
      const town = townNamed(words.slice(at, at + count).join(''), state);
      if (!town) continue;
      // A road may be named for both its ends.
      const [next = '', afterNext = ''] = words.slice(at + count);
      const leadsOn =
        /^(highway|hwy)$/i.test(afterNext) ||
        (townNamed(next, state) && NOT_THE_PLACE.test(afterNext));
      if (!NOT_THE_PLACE.test(next) && !leadsOn) found.push(town);
      at += count - 1;
      break;
    }
  }
  return found;
}

/** "Dist" stands before its district's name, unless no word follows it. */
const DISTRICT =
  /\b(dist|distt|district)\b\W+(?!hosp)\p{L}+|\p{L}+ ((district|dt)\b(?! hosp)|distt?\b(?![ .:-]+\p{L}))/giu;

/**
 * The nearest known town: by the PIN, or else the first that the address names, since a district
 * follows its town. The name comes last, and a private hospital's not at all: there is a Bombay
 * Hospital in Indore.
 *
 * `city` is what can be shown as fact. Many an address names the town of its district, hours away.
 */
export function locate(
  text: string,
  state: string | undefined,
  pin = ''
): { town?: Town; city?: string } {
  const byPin = [6, 5, 4, 3]
    .map((digits) => BY_PIN.get(pin.slice(0, digits)))
    .find((town) => town && town.state === state);
  if (byPin) return { town: byPin, city: byPin.names[0] };

  const [name = '', ...parts] = text.replace(/jammu\W*(and)?\W*kashmir/gi, '').split(',');
  const address = parts.join(',').replaceAll(name.trim(), '');
  const isPublic = /\b(college|district|civil|government|govt|sciences)\b/i.test(name);
  // In another postal region, "Kalyan Bhavan" or "Nai Basti" is a building or a quarter.
  const fitsPin = ({ pins: [own] }: Town) => !pin || !own || own.startsWith(pin.slice(0, 2));
  const townsOf = (place: string) => townsIn(place, state).filter(fitsPin);
  const inName = isPublic ? townsOf(name) : [];
  const town = townsOf(address.replace(DISTRICT, ''))[0] ?? inName[0];
  if (town) {
    const isOutside = pin !== '' && town.pins.length > 0 && !inName.includes(town);
    return { town, city: isOutside ? `Near ${town.names[0]}` : town.names[0] };
  }
  const [district] = townsOf(address);
  // A district has many hospitals of these names, so its town says nothing of which one this is.
  const isOneOfMany = /^\W*(area|general|taluk|sub)/i.test(name);
  return {
    town: isOneOfMany ? undefined : district,
    city: district && `${district.names[0]} district`,
  };
}
