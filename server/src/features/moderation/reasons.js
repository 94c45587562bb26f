import { REPORT_REASONS } from '@guzhi/contract/reports';

/** Returns `{reason, reportCount}` for each reason in `reports`, the most frequent first. */
export const countReasons = (reports) =>
  REPORT_REASONS.map((reason) => ({
    reason,
    reportCount: reports.filter((report) => report.reason === reason).length,
  }))
    .filter(({ reportCount }) => reportCount > 0)
    .sort((a, b) => b.reportCount - a.reportCount);
