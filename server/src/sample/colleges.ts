import type { CollegeFacts, Management } from '@mcg/core';

import type { Dice } from './dice';

/** `rankFactor` multiplies a course's closing ranks: the lower, the more sought after. */
export type SampleCollege = CollegeFacts & { rankFactor: number; quotas: string[] };

export const SHOWCASE: SampleCollege = {
  id: 'sample-01',
  name: 'Riverside Medical College',
  state: 'Karnataka',
  city: 'Mysuru',
  management: 'government',
  established: 1962,
  rankFactor: 1,
  quotas: ['All India'],
};

/** Invented names, which no Indian college has. */
const NAMES =
  `Amber Fields, Banyan Grove, Blue Heron, Cedar Ridge, Cloud Peak, Copper Hill, Coral Bay,
  Crescent Lake, Eastwind, Elm Court, Falcon Crest, Fernbank, Firefly Meadow, Foxglove, Garnet Vale,
  Glenbrook, Harbour Light, Hazelwood, Hornbill Heights, Indigo Plains, Ironwood, Juniper, Kestrel Point,
  Lantern Hill, Larkspur, Maple Cross, Marigold, Meadowbrook, Mistvale, Monsoon Ridge, Northgate,
  Oakhaven, Orchard Lane, Otter Creek, Pebble Shore, Pinecrest, Quartz Valley, Rainfield, Redstone,
  Saffron Downs, Sandpiper, Silver Birch, St. Elowen's, Starling, Stonebridge, Tamarind Row, Teakwood,
  Thistledown, Tidewater, Topaz Hill, Umber Falls, Vetiver, Westmere, Wheatfield, Willow Bend,
  Wrenfield, Yarrow, Zephyr Coast`.split(/,\s+/);

const PLACES: [state: string, ...cities: string[]][] = [
  ['Maharashtra', 'Mumbai', 'Pune', 'Nagpur'],
  ['Tamil Nadu', 'Chennai', 'Madurai', 'Coimbatore'],
  ['Karnataka', 'Bengaluru', 'Mangaluru', 'Hubballi'],
  ['Uttar Pradesh', 'Lucknow', 'Kanpur', 'Agra'],
  ['West Bengal', 'Kolkata', 'Siliguri'],
  ['Kerala', 'Thiruvananthapuram', 'Kochi', 'Kozhikode'],
  ['Telangana', 'Hyderabad', 'Warangal'],
  ['Rajasthan', 'Jaipur', 'Udaipur'],
  ['Gujarat', 'Ahmedabad', 'Surat'],
  ['Punjab', 'Ludhiana', 'Amritsar'],
  ['Odisha', 'Bhubaneswar', 'Cuttack'],
  ['Assam', 'Guwahati', 'Dibrugarh'],
  ['Madhya Pradesh', 'Bhopal', 'Indore'],
];

/** Hospitals, whose management is often not known, teach DNB courses. */
const MANAGEMENT_CYCLE: (Management | null)[] = [
  'government',
  null,
  'government',
  'deemed',
  'private',
  'government',
  'central',
  'government',
  'deemed',
  'private',
];

const COLLEGE_TITLES = [
  'Medical College',
  'Institute of Medical Sciences',
  'Medical College and Research Centre',
];
const HOSPITAL_TITLES = [
  'Hospital',
  'General Hospital',
  'Multispeciality Hospital and Research Institute',
];

function quotasOf(management: Management | null, dice: Dice): string[] {
  if (management === 'government') return ['All India'];
  if (management === 'central')
    return ['All India', dice.pick(['Delhi University', 'IP University', 'Armed Forces'])];
  if (management !== 'deemed') return ['DNB'];
  return [
    'Deemed',
    'NRI',
    ...(dice.chance(0.25) ? [dice.pick(['Jain Minority', 'Muslim Minority'])] : []),
  ];
}

export function inventColleges(dice: Dice): SampleCollege[] {
  // A chain's two hospitals share a name, as real ones do.
  const chain = 'Lighthouse Hospital';
  const others = [...NAMES, chain].map((name, index): SampleCollege => {
    const inChain = name === chain || index === 4;
    const management = inChain
      ? 'private'
      : (MANAGEMENT_CYCLE[index % MANAGEMENT_CYCLE.length] ?? null);
    const isHospital = management === 'private' || management === null;
    const [state, ...cities] =
      management === 'central' ? ['Delhi', 'New Delhi'] : dice.pick(PLACES);
    return {
      id: `sample-${String(index + 2).padStart(2, '0')}`,
      name: inChain ? chain : `${name} ${dice.pick(isHospital ? HOSPITAL_TITLES : COLLEGE_TITLES)}`,
      state,
      city: index % 30 === 11 ? null : dice.pick(cities),
      management,
      established: isHospital || dice.chance(0.15) ? null : Math.round(dice.between(1925, 2016)),
      rankFactor: dice.between(0.4, 1.9) * (management === 'central' ? 0.4 : 1),
      quotas: quotasOf(management, dice),
    };
  });
  // MCC gives some colleges a second code for their DNB courses.
  const [college, twin] = others;
  if (college && twin) Object.assign(twin, { ...college, id: twin.id, quotas: twin.quotas });
  return [SHOWCASE, ...others];
}
