import { SIGN_IN_CODE_TTL_MINUTES } from '@guzhi/contract/limits';

import { getTranslator } from '../../text/translator.js';

export const buildSignInMail = (reader, code) => {
  const t = getTranslator(reader);
  return {
    subject: t('signInMail.subject', { code }),
    text: t('signInMail.text', { code, minutes: SIGN_IN_CODE_TTL_MINUTES }),
  };
};
