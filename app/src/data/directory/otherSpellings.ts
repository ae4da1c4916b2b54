/** Cities and states that were renamed or are spelt in several ways, and twin cities. */
const PLACES = `
  mumbai bombay, chennai madras, kolkata calcutta, bengaluru bangalore, mysuru mysore,
  mangaluru mangalore, belagavi belgaum, kalaburagi gulbarga, ballari bellary, hubballi hubli,
  vijayapura bijapur, shivamogga shimoga, tumakuru tumkur, davanagere davangere,
  chikkamagaluru chikmagalur, thiruvananthapuram trivandrum tvm, kochi cochin ernakulam,
  kozhikode calicut, thrissur trichur, alappuzha alleppey, kollam quilon, kannur cannanore,
  palakkad palghat, puducherry pondicherry pondy, tiruchirappalli trichy, thanjavur tanjore,
  thoothukudi tuticorin, visakhapatnam vishakhapatnam vizag, rajamahendravaram rajahmundry,
  kadapa cuddapah, anantapur anantapuramu, hyderabad secunderabad, pune poona, nashik nasik,
  solapur sholapur, aurangabad sambhajinagar, ahmednagar ahilyanagar, vadodara baroda,
  panaji panjim, varanasi banaras benares, prayagraj allahabad, ayodhya faizabad,
  gurugram gurgaon, shimla simla, guwahati gauhati, bardhaman burdwan, medinipur midnapore,
  berhampur brahmapur, odisha orissa, uttarakhand uttaranchal`;

const WORDS = `
  government govt, private pvt, saint st, sri shri sree shree, pandit pt, doctor dr, centre center,
  speciality specialty, college clg, railway rly, district dist distt, esic esi, hospital hospitals,
  sciences science, postgraduate pg`;

const SPELLINGS = new Map(
  `${PLACES},${WORDS}`.split(',').flatMap((group) => {
    const spellings = group.trim().split(' ');
    return spellings.map((word) => [word, spellings] as const);
  })
);

/** Every spelling of a folded word that has several, each after a space. */
export function otherSpellings(word: string): string {
  const spellings = SPELLINGS.get(word);
  return spellings ? ` ${spellings.join(' ')}` : '';
}

export const usualSpelling = (word: string): string => SPELLINGS.get(word)?.[0] ?? word;
