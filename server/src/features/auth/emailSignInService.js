import { randomInt } from 'node:crypto';

import {
  MAX_SIGN_IN_CODE_ATTEMPTS,
  SIGN_IN_CODE_LENGTH,
  SIGN_IN_CODE_TTL_MINUTES,
} from '@guzhi/contract/limits';

import { runTransaction } from '../../db/transaction.js';
import { ApiError } from '../../http/ApiError.js';
import { addMilliseconds, MINUTE_MS } from '../../time.js';
import { consumeRateLimit, refundRateLimit } from '../rateLimits/rateLimitService.js';
import { findOrInsertUser, findUserLocale } from './accountQueries.js';
import { computeHmac } from './secrets.js';
import { createSession } from './sessionService.js';
import { deleteCode, recordAttempt, replaceCode } from './signInCodeQueries.js';
import { buildSignInMail } from './signInMail.js';
import { inheritSuspension } from './suspendedIdentities.js';

const generateCode = () =>
  String(randomInt(10 ** SIGN_IN_CODE_LENGTH)).padStart(SIGN_IN_CODE_LENGTH, '0');

const computeCodeHmac = (config, email, code) => computeHmac(config, `${email}:${code}`);

const chooseMailLocale = async (db, { email, language, chineseScript }) => {
  const userLocale = await findUserLocale(db, email);
  return {
    language: language ?? userLocale?.language ?? 'zh',
    chineseScript: chineseScript ?? userLocale?.chineseScript ?? 'simplified',
  };
};

export const sendSignInCode = async (context, input, clientNetwork) => {
  const { config, db, clock, mailer, logger } = context;
  const emailHmac = computeHmac(config, input.email);
  const limits = [
    ['signInCodesPerIpAddress', computeHmac(config, clientNetwork)],
    ['signInCodesPerDay', emailHmac],
    ['signInCodesPerMinute', emailHmac],
  ];
  await runTransaction(context, async (tx) => {
    for (const [name, subject] of limits) await consumeRateLimit(tx, name, subject);
  });

  const code = generateCode();
  const locale = await chooseMailLocale(db, input);
  try {
    // Sent within the request, because a job's payload would store the code in plain text.
    await mailer.sendMail({ to: input.email, ...buildSignInMail(locale, code) });
  } catch (error) {
    logger.error({ error }, 'sign-in mail failed');
    for (const [name, subject] of limits) await refundRateLimit(context, name, subject);
    throw new ApiError('mail_unavailable', 'the SMTP server did not accept the sign-in mail');
  }

  await replaceCode(db, {
    ...locale,
    emailHmac,
    codeHmac: computeCodeHmac(config, input.email, code),
    attemptCount: 0,
    expiresAt: addMilliseconds(clock.now(), SIGN_IN_CODE_TTL_MINUTES * MINUTE_MS),
  });
};

export const signInWithCode = async (context, { email, code }) => {
  const session = await runTransaction(context, async (tx) => {
    const emailHmac = computeHmac(tx.config, email);
    const storedCode = await recordAttempt(tx.db, emailHmac);
    const isValid =
      storedCode?.codeHmac === computeCodeHmac(tx.config, email, code) &&
      storedCode.attemptCount <= MAX_SIGN_IN_CODE_ATTEMPTS &&
      storedCode.expiresAt > tx.clock.now();
    // Throwing here would roll back the counted guess.
    if (!isValid) return null;

    await deleteCode(tx.db, emailHmac);
    const { language, chineseScript } = storedCode;
    const newUser = { authId: `email:${email}`, email, language, chineseScript };
    const userId = await findOrInsertUser(tx, newUser);
    await inheritSuspension(tx, userId);
    return createSession(tx, userId);
  });
  if (!session) throw new ApiError('invalid_code', 'code is wrong, expired or already used');
  return session;
};
