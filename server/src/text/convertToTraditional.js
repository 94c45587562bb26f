import { ConverterBuilder } from 'opencc-js/core';
import * as preset from 'opencc-js/preset/cn2t';

/** The substrings of one and two code units. OpenCC replaces compatibility ideographs as NFC does. */
const collectPrefixes = (text) => {
  const normalizedText = text.normalize('NFC');
  const prefixes = new Set();
  for (let index = 0; index < normalizedText.length; index += 1) {
    prefixes.add(normalizedText[index]).add(normalizedText.slice(index, index + 2));
  }
  return prefixes;
};

/** `dictionary` is `source replacement|source replacement`. `split` would grow the heap. */
const filterDictionary = (dictionary, prefixes) => {
  const entries = [];
  let offset = 0;
  do {
    if (prefixes.has(dictionary.slice(offset, offset + 2).trimEnd())) {
      entries.push(dictionary.slice(offset).split(/[ |]/, 2));
    }
    offset = dictionary.indexOf('|', offset) + 1;
  } while (offset > 0);
  return entries;
};

/**
 * Converts each of `texts` as OpenCC does from `cn` to `tw`. A converter with the whole dictionaries
 * takes 75 MB, so each call builds one from the entries that can match.
 */
export const convertToTraditional = (texts) => {
  const prefixes = collectPrefixes(texts.join('\n'));
  const filterGroup = (group) => group.map((dictionary) => filterDictionary(dictionary, prefixes));

  const { normalizationChain, segmentation, conversionChain } = preset.configs.s2tw;
  // The later groups match converted text, so they stay whole.
  const [firstGroup, ...laterGroups] = conversionChain;
  const s2tw = {
    normalizationChain,
    segmentation: filterGroup(segmentation).flat(),
    conversionChain: [filterGroup(firstGroup), ...laterGroups],
  };
  const convertText = ConverterBuilder({ ...preset, configs: { s2tw } })({ from: 'cn', to: 'tw' });
  return texts.map((text) => convertText(text));
};
