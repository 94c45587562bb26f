import { foldText } from '../../text/foldText.js';

/** Ignores case, width, Chinese script, spaces and punctuation. The result is never empty. */
export const getSchoolKey = (school) => foldText(school).replace(/[\s\p{P}]/gu, '') || school;
