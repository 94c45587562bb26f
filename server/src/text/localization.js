/** Picks the text in the reader's language, and falls back to the other language. */
export const pickLocalizedText = (reader, chineseText, englishText) =>
  reader.language === 'zh' ? chineseText || englishText : englishText || chineseText;
