import { Converter } from 'opencc-js/t2cn';

const convertToSimplified = Converter({ from: 'hk', to: 'cn' });

// OpenCC converts these only inside certain phrases.
const CHARACTER_VARIANTS = {
  著: '着',
  瞭: '了',
  藉: '借',
  覆: '复',
  帐: '账',
  妳: '你',
  甚: '什',
  俱: '具',
};

const foldedCharacters = new Map();

// One character at a time, because by phrase a substring can fold differently from its text.
const foldHanCharacter = (character) => {
  if (!foldedCharacters.has(character)) {
    const simplified = convertToSimplified(character);
    foldedCharacters.set(character, CHARACTER_VARIANTS[simplified] ?? simplified);
  }
  return foldedCharacters.get(character);
};

/** Returns a matching key that ignores width, case, accents and Chinese script. Never display it. */
export const foldText = (text) =>
  text
    .normalize('NFKD')
    .toLowerCase()
    .replace(/[\u0300-\u036f]/g, '')
    .normalize('NFC')
    .replace(/\p{Script=Han}/gu, foldHanCharacter);
