/** Maps each spelling to the first word of its group. */
const indexSpellings = (groups) =>
  new Map(
    groups.flatMap((group) => {
      const spellings = group.split(' ');
      return spellings.map((spelling) => [spelling, spellings[0]]);
    }),
  );

export const STREET_TYPES = indexSpellings([
  'aly alley',
  'ave av avenue avenida',
  'blvd bd bvd bld boul boulevard',
  'cct crct circuit',
  'cir crcl circle',
  'cl close',
  'cres cr crescent',
  'ct crt court',
  'dr drv drive',
  'esp esplanade',
  'expy expwy expressway',
  'fwy freeway',
  'hwy highway',
  'ln lane',
  'pde parade',
  'pkwy pky parkway',
  'pl place',
  'plz plaza',
  'ptwy pathway',
  'rd road',
  'sq square',
  'st street',
  'ter tce terr terrace',
  'tpke turnpike',
  'trl trail',
  'way wy',
]);

export const DIRECTIONS = indexSpellings([
  'n north nth nord',
  's south sth sud',
  'e east est',
  'w west ouest',
  'ne northeast',
  'nw northwest',
  'se southeast',
  'sw southwest',
]);

export const isStreetSuffix = (word) => STREET_TYPES.has(word) || DIRECTIONS.has(word);

/** Words that stay part of a street's name, because they also occur before a type (Park Rd). */
export const NAME_WORDS = indexSpellings([
  '1 first',
  '2 second',
  '3 third',
  '4 fourth',
  '5 fifth',
  '6 sixth',
  '7 seventh',
  '8 eighth',
  '9 ninth',
  '10 tenth',
  '11 eleventh',
  '12 twelfth',
  'bt bukit',
  'ctr center centre',
  'fbg fg faubourg',
  'ft fort',
  'gdns gardens',
  'grv gr grove',
  'gt gate',
  'hts heights',
  'jln jalan',
  'lor lorong',
  'lt little',
  'mt mount',
  'pk park',
  'pt point',
  'rte rt route',
  'st saint',
  'ste sainte',
  'upp upper',
]);
