import { RATE_LIMITS } from '@guzhi/contract/limits';
import { useMutation } from '@tanstack/react-query';

import { getCurrentLocale } from '../../../locales/i18n';
import { requestSignInCode } from '../../../services/authApi';

const RESEND_DELAY_MS = RATE_LIMITS.signInCodesPerMinute.windowSec * 1000;

/** A mutation that mails a code to an address, then calls `onSent({email, resendAtMs})`. */
export const useCodeRequest = (onSent) =>
  useMutation({
    mutationFn: (email) => requestSignInCode({ email, ...getCurrentLocale() }),
    onSuccess: (_response, email) => onSent({ email, resendAtMs: Date.now() + RESEND_DELAY_MS }),
  });
