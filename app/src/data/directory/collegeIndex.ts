import type { ListedCollege } from './college';
import { foldText } from './matchesWords';

export type Twin = Pick<ListedCollege, 'id' | 'courseCodes'>;

export interface IndexedCollege extends ListedCollege {
  foldedName: string;
  /** The folded name without its spaces. */
  letters: string;
  /** The other colleges with this name in this place, often one institute's second MCC code. */
  twins: Twin[];
}

const withoutSpaces = (folded: string) => folded.replaceAll(' ', '');
const twinOf = ({ id, courseCodes }: Twin): Twin => ({ id, courseCodes });
const compare = (a: string, b: string) => Number(a > b) - Number(a < b);

/** Sorted by name, whatever its case and punctuation, and namesakes by place. */
export function indexColleges(colleges: readonly ListedCollege[]): IndexedCollege[] {
  const namesakes = new Map<string, IndexedCollege[]>();
  const indexed = colleges.map((listed) => {
    const foldedName = foldText(listed.name);
    const letters = withoutSpaces(foldedName);
    const city = withoutSpaces(foldText(listed.city ?? ''));
    // In Kolkata, "Dr. B. C. Roy Hospital, Kolkata" looks like "Dr BC Roy Hospital".
    const look = `${letters.endsWith(city) ? letters : letters + city}|${listed.city}|${listed.state}`;
    const alike = namesakes.get(look) ?? [];
    const college: IndexedCollege = { ...listed, foldedName, letters, twins: alike.map(twinOf) };
    for (const twin of alike) twin.twins.push(twinOf(college));
    namesakes.set(look, [...alike, college]);
    return college;
  });
  return indexed.sort(
    (a, b) =>
      compare(a.foldedName, b.foldedName) ||
      compare(a.city ?? a.state, b.city ?? b.state) ||
      compare(a.id, b.id)
  );
}
