/** Picks the text in the reader's language, and falls back to the other language. */
const pickLocalizedText = (reader, chineseText, englishText) =>
  reader.language === 'zh' ? chineseText || englishText : englishText || chineseText;

/** Reads `<field>Zh`, `<field>En` or, where the record has it, `<field>ZhHant`. */
export const pickLocalizedField = (reader, record, field) => {
  const traditionalText = reader.chineseScript === 'traditional' && record[`${field}ZhHant`];
  return pickLocalizedText(reader, traditionalText || record[`${field}Zh`], record[`${field}En`]);
};
