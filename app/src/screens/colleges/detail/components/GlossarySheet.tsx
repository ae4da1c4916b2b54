import { Card } from '~/components/Card';
import { Sheet } from '~/components/Sheet';
import { Heading, Text } from '~/components/Text';

const TERMS = [
  {
    term: 'Closing rank',
    meaning:
      'The rank of the last candidate who got the seat. A smaller number is a better rank, so a course that closes at 500 is harder to get than one that closes at 5,000. The page shows the last rank among the categories and rounds that count for you.',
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
    term: 'Within, Near, Out of reach',
    meaning:
      'Within: your rank is the closing rank or better. Near: it is past the closing rank by no more than 10%. Out of reach: it is further off. Each describes a past year, and the next one will differ.',
  },
  {
    term: 'Harder, Easier',
    meaning:
      'How the closing rank of one quota moved from the year before. It is left out when the two years cannot be compared, such as when your category had a seat in only one of them.',
  },
  {
    term: 'Seats',
    meaning: 'All the seats of a course. One quota and one category have only a part of them.',
  },
  {
    term: 'No allotment, No data',
    meaning:
      'No allotment: our records show nobody who got such a seat then. No data: we have no records of that college for the year, or of that course for the round.',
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
