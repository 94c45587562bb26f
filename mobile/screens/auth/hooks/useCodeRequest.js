import { RATE_LIMITS } from '@guzhi/contract/limits';
import { useMutation } from '@tanstack/react-query';

import { getCurrentLocale } from '../../../locales/i18n';
import { requestSignInCode } from '../../../services/authApi';

const RESEND_DELAY_SEC = RATE_LIMITS.signInCodesPerMinute.windowSec;

/** Resolves to the number of seconds until another code can be requested. */
const requestCode = async (email) => {
  try {
    await requestSignInCode({ email, ...getCurrentLocale() });
    return RESEND_DELAY_SEC;
  } catch (error) {
    // A valid code was mailed within the last minute, before a timeout or a restart of the app.
    if (error.retryAfterSec <= RESEND_DELAY_SEC) return error.retryAfterSec;
    throw error;
  }
};

/** A mutation that mails a code to an address, then calls `onSent({email, resendAtMs})`. */
export const useCodeRequest = (onSent) =>
  useMutation({
    mutationFn: requestCode,
    onSuccess: (delaySec, email) => onSent({ email, resendAtMs: Date.now() + delaySec * 1000 }),
  });
