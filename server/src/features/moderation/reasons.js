import { REPORT_REASONS } from '@guzhi/contract/reports';

/** Returns `{reason, reportCount}` for each reason in `reports`, the most frequent first. */
export const countReasons = (reports) =>
  REPORT_REASONS.map((reason) => ({
    reason,
    reportCount: reports.filter((report) => report.reason === reason).length,
  }))
    .filter(({ reportCount }) => reportCount > 0)
    .sort((a, b) => b.reportCount - a.reportCount);

/** A hide closes the reports, so a later suspension takes the reason of `hideAction`. */
export const getDefaultReason = ({ moderationCase, reports, hideAction }) => {
  if (reports.length > 0) return countReasons(reports)[0].reason;
  if (moderationCase.scamPhrases.length > 0) return 'scam';
  return hideAction?.reason ?? 'other';
};
