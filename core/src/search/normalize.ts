const ABBREVIATIONS = new Map(
  Object.entries({
    av: 'avenue',
    ave: 'avenue',
    bch: 'beach',
    blvd: 'boulevard',
    bvd: 'boulevard',
    cct: 'circuit',
    cir: 'circle',
    ck: 'creek',
    crk: 'creek',
    cl: 'close',
    cr: 'crescent',
    cres: 'crescent',
    crt: 'court',
    ct: 'court',
    dr: 'drive',
    drv: 'drive',
    esp: 'esplanade',
    fwy: 'freeway',
    gdns: 'gardens',
    gr: 'grove',
    gt: 'great',
    hts: 'heights',
    hwy: 'highway',
    isl: 'island',
    jct: 'junction',
    lk: 'lake',
    ln: 'lane',
    mt: 'mount',
    mtn: 'mountain',
    mtns: 'mountains',
    nat: 'national',
    natl: 'national',
    nth: 'north',
    pde: 'parade',
    pk: 'park',
    pkwy: 'parkway',
    pl: 'place',
    rd: 'road',
    res: 'reserve',
    riv: 'river',
    rv: 'river',
    sq: 'square',
    sth: 'south',
    stn: 'station',
    tce: 'terrace',
    tk: 'track',
    trk: 'track',
    trl: 'trail',
  }),
);

/** Abbreviations that read one way before a name (St George, Pt Augusta) and another after it. */
const POSITIONAL_ABBREVIATIONS = new Map([
  ['st', { leading: 'saint', trailing: 'street' }],
  ['pt', { leading: 'port', trailing: 'point' }],
]);

const ACRONYMS = new Map([
  ['np', ['national', 'park']],
  ['nr', ['nature', 'reserve']],
  ['sf', ['state', 'forest']],
]);

const STREET_SUFFIXES = new Set(['north', 'south', 'east', 'west', 'nth', 'sth', 'extension']);

/** Lower-case ASCII words without diacritics, apostrophes or punctuation. */
export function splitWords(text: string): string[] {
  return (
    text
      .replace(/['‘’ʼʻ`´′\u00AD\u200B-\u200D]/g, '')
      .normalize('NFKD')
      .replace(/[\u0300-\u036F]/g, '')
      .toLowerCase()
      .replace(/&/g, ' and ')
      .replace(/\b(?:[a-z]\.){1,2}[a-z]\b/g, (initials) => initials.replace(/\./g, ''))
      .match(/[a-z0-9]+/g) ?? []
  ).flatMap((word) => ACRONYMS.get(word) ?? word);
}

/** The words of a name as the index stores them, with abbreviations spelled out. */
export function expandWords(words: readonly string[]): string[] {
  return words.map((word, index) => {
    const nextWord = words[index + 1];
    const isTrailing = index > 0 && (nextWord === undefined || STREET_SUFFIXES.has(nextWord));
    return (
      POSITIONAL_ABBREVIATIONS.get(word)?.[isTrailing ? 'trailing' : 'leading'] ??
      ABBREVIATIONS.get(word) ??
      word
    );
  });
}

export function tokenizeName(name: string): string[] {
  return expandWords(splitWords(name));
}

/** Every token that the query word at `index` can stand for. */
export function listWordForms(words: readonly string[], index: number): string[] {
  const word = words[index] ?? '';
  const readings = POSITIONAL_ABBREVIATIONS.get(word);
  if (!readings) return [ABBREVIATIONS.get(word) ?? word];
  if (index > 0 && index === words.length - 1) return [readings.trailing];
  // Point also leads names, as in Pt Lookout.
  return index === 0 && word === 'st' ? [readings.leading] : [readings.leading, readings.trailing];
}
