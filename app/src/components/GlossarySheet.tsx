import { Card } from './Card';
import { Sheet } from './Sheet';
import { Heading, Text } from './Text';

const TERMS = [
  {
    term: 'Closing rank',
    meaning:
      'The rank of the last candidate who got the seat. A smaller number is a better rank, so a course that closes at 500 is harder to get than one that closes at 5,000. The app shows the last rank among the categories and rounds that count for you.',
  },
  {
    term: 'MD, MS, DNB, Diploma',
    meaning:
      'MD and MS are three-year university degrees, taken at a medical college. DNB is a three-year degree of the National Board of Examinations in Medical Sciences, taken mostly at a hospital. A Diploma takes two years, at a university or, as a DNB-Diploma, under the National Board. MD/MS is a course that colleges award under either name, MCh here is a six-year course entered straight after MBBS, and MPH is a degree in public health.',
  },
  {
    term: 'Quota',
    meaning:
      'A pool of seats with its own rules on who may apply. All India, DNB and Deemed seats are open to candidates from every state; Deemed seats are paid seats, with far higher fees. University, minority and NRI quotas are only for those who qualify. Armed Forces seats follow a separate merit list.',
  },
  {
    term: 'Round',
    meaning:
      'Seats are allotted in rounds 1, 2 and 3. Each round offers the seats that are still free or were given up, so a later round usually closes at a larger rank, but not always.',
  },
  {
    term: 'Round 3',
    meaning:
      'In some years the qualifying percentile is lowered before round 3, which then reaches far larger ranks than rounds 1 and 2. That is decided anew each year, so do not count on a seat that was within your rank only then.',
  },
  {
    term: 'Stray round',
    meaning:
      'Round 4 and later fill the few seats left over. They cannot be relied on, so they count only if you include them.',
  },
  {
    term: 'Category',
    meaning:
      'Anyone can take an Open seat. Other seats are reserved for EWS (economically weaker sections), OBC (other backward classes, non-creamy layer), SC (scheduled castes) or ST (scheduled tribes). You can take Open seats and those of your own category. PwD seats are for persons with a benchmark disability, within each category.',
  },
  {
    term: 'OBC',
    meaning:
      'In MCC’s counselling, OBC means the Central list, with a non-creamy layer certificate. If your community is only on your state’s list, choose General, or EWS if you hold that certificate.',
  },
  {
    term: 'Well within, Within, Near, Out of reach',
    meaning:
      'Within: your rank is the closing rank or better. Well within: it also has the room with which 9 seats in 10 held from one year to the next. Near: it is past the closing rank by no more than 10%. Out of reach: it is further off. Each describes a past year, and the next one will differ.',
  },
  {
    term: 'Closed earlier, Closed later, About the same',
    meaning:
      'What happened between two years: earlier is at a smaller rank, later at a larger one, and a move of under 10% is about the same. It is no trend, and the next year may well go the other way.',
  },
  {
    term: 'Seats',
    meaning: 'All the seats of a course. One quota and one category have only a part of them.',
  },
  {
    term: 'Fee, stipend, bond',
    meaning:
      'The fee is what you pay each year, and the stipend is what you are paid each month. A bond is service that you owe after the course, or else a penalty. “Not known” does not mean that there is none.',
  },
  {
    term: 'MCC code',
    meaning:
      'The number of an institute on the Medical Counselling Committee’s choice form. One hospital can have two, usually one for MD and MS and one for DNB.',
  },
  {
    term: 'No allotment, No data, Incomplete',
    meaning:
      'No allotment: our records show nobody who got such a seat then. No data: we have no records of that college for the year, or of that course for the round. Incomplete: a round is missing from our records, so the seat may have closed at a larger rank than the one shown.',
  },
];

export function GlossarySheet({ onClose }: { onClose: () => void }) {
  return (
    <Sheet title="What the words mean" onClose={onClose} tall>
      {TERMS.map(({ term, meaning }) => (
        <Card key={term}>
          <Heading aria-level={3} size="body">
            {term}
          </Heading>
          <Text size="small">{meaning}</Text>
        </Card>
      ))}
    </Sheet>
  );
}
