import { listWordForms } from './normalize';
import { createExactRange, createPrefixRange, type TokenRange } from './search-index';

const ALPHABET = [...'abcdefghijklmnopqrstuvwxyz'];
const STOP_WORDS = new Set(['the', 'and', 'of']);
const PENALTIES = { finalPrefix: 0.7, innerPrefix: 1.4, typo: 3.5, typoPrefix: 4.2 };
const MIN_TYPO_PREFIX_LENGTH = 5;

/** One way in which a query word can match a token. `penalty` is subtracted from the score. */
export interface Pattern {
  text: string;
  isPrefix: boolean;
  penalty: number;
}

/** A query word. Its patterns are in ascending order of penalty. */
export interface Term {
  word: string;
  patterns: Pattern[];
}

/** The last word stays, because it may be the start of a longer one. */
export function removeStopWords(words: readonly string[]): string[] {
  return words.filter((word, index) => index === words.length - 1 || !STOP_WORDS.has(word));
}

export function createTerms(allWords: readonly string[]): Term[] {
  const words = removeStopWords(allWords);
  return words.map((word, index) => {
    const forms = listWordForms(words, index);
    const isFinal = index === words.length - 1;
    const isAbbreviation = !forms.includes(word);
    const patterns = forms.map((text) => ({ text, isPrefix: false, penalty: 0 }));
    if (isFinal || !(isAbbreviation || /^\d/.test(word))) {
      patterns.push({
        text: word,
        isPrefix: true,
        penalty: isFinal && !isAbbreviation ? PENALTIES.finalPrefix : PENALTIES.innerPrefix,
      });
    }
    return { word, patterns };
  });
}

/** Every string one deletion, transposition, substitution or insertion away from `word`. */
export function listTypoVariants(word: string): string[] {
  const variants = new Set<string>();
  for (let index = 0; index <= word.length; index++) {
    const [head, tail] = [word.slice(0, index), word.slice(index)];
    variants.add(head + tail.slice(1));
    variants.add(head + tail.charAt(1) + tail.charAt(0) + tail.slice(2));
    for (const letter of ALPHABET) variants.add(head + letter + tail.slice(1)).add(head + letter + tail);
  }
  variants.delete(word);
  return [...variants];
}

/** The patterns to probe the index with. Only a final word can be both unfinished and misspelt. */
export function listTypoProbes(word: string, isFinal: boolean): Pattern[] {
  const isPrefix = isFinal && word.length >= MIN_TYPO_PREFIX_LENGTH;
  return listTypoVariants(word).map((text) => ({
    text,
    isPrefix,
    penalty: isPrefix ? PENALTIES.typoPrefix : PENALTIES.typo,
  }));
}

export function addTypoPatterns({ word, patterns }: Term, probes: readonly Pattern[]): Term {
  const wholeWordPatterns = probes.map(({ text }) => ({ text, isPrefix: false, penalty: PENALTIES.typo }));
  return { word, patterns: [...patterns, ...wholeWordPatterns, ...probes.filter((probe) => probe.isPrefix)] };
}

/** The patterns of `term` that none of its other prefixes covers, so that no token is read twice. */
export function listDisjointPatterns({ patterns }: Term): Pattern[] {
  return patterns.filter(
    (pattern) =>
      !patterns.some((other) => other !== pattern && other.isPrefix && pattern.text.startsWith(other.text)),
  );
}

export function toTokenRange({ text, isPrefix }: Pattern): TokenRange {
  return isPrefix ? createPrefixRange(text) : createExactRange(text);
}
