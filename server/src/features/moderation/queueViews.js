import { formatMedia } from '../media/mediaViews.js';
import { formatUserSummary } from '../users/userSummary.js';
import { selectHideActions } from './actionQueries.js';
import { listAllowedActions } from './allowedActions.js';
import { selectOpenAppeals } from './appealQueries.js';
import { requireTarget } from './caseService.js';
import { countOpenCases, findCase, selectAuthorRecords, selectQueuePage } from './queueQueries.js';
import { countReasons, getDefaultReason } from './reasons.js';
import { selectOpenReports } from './reportQueries.js';
import { findTargets } from './targetQueries.js';

const MAX_NOTE_COUNT = 20;

const EMPTY_CASE = {
  version: 0,
  isOpen: false,
  hasOpenReports: false,
  hasOpenAppeal: false,
  hiddenBy: null,
  scamPhrases: [],
};

const formatContent = (config, { title, text, media }) => ({
  title,
  text,
  media: media.map((item) => formatMedia(config, item)),
});

const listReportedVersions = (target, reports) => {
  const versionsByHash = new Map(
    reports
      .filter((report) => report.snapshot)
      .map(({ snapshot, media }) => [snapshot.contentHash, { ...snapshot, media }]),
  );
  versionsByHash.delete(target.contentHash);
  return [...versionsByHash.values()];
};

// Reporters are left out, because a moderator can be the author.
const formatItem = (
  config,
  moderator,
  { moderationCase, target, author, reports, appeals, hideAction },
) => ({
  targetType: target.type,
  targetId: target.id,
  version: moderationCase.version,
  openedAt: moderationCase.isOpen ? moderationCase.openedAt : null,
  hiddenBy: moderationCase.hiddenBy,
  content: target.isDeleted ? null : formatContent(config, target),
  reportedVersions: listReportedVersions(target, reports).map((version) =>
    formatContent(config, version),
  ),
  link: target.link,
  reasons: countReasons(reports),
  defaultReason: getDefaultReason({ moderationCase, reports, hideAction }),
  reportNotes: reports
    .map((report) => report.note)
    .filter(Boolean)
    .slice(0, MAX_NOTE_COUNT),
  scamPhrases: moderationCase.scamPhrases,
  appeals: appeals.map(({ action, reason, text }) => ({ action, reason, text })),
  author: formatUserSummary(config, author),
  authorRecord: author.record,
  allowedActions: listAllowedActions(moderator, {
    target,
    moderationCase,
    author: { id: author.id, status: author.record.status },
  }),
});

const formatItems = async ({ db, config }, moderator, cases) => {
  const targetIds = cases.map((moderationCase) => moderationCase.targetId);
  const [targetsById, authors, reports, appeals, hideActions] = await Promise.all([
    findTargets(db, cases),
    selectAuthorRecords(
      db,
      cases.map((moderationCase) => moderationCase.authorId),
    ),
    selectOpenReports(db, targetIds),
    selectOpenAppeals(db, targetIds),
    selectHideActions(db, cases),
  ]);
  return cases.map((moderationCase) => {
    const isOfCase = (row) => row.targetId === moderationCase.targetId;
    return formatItem(config, moderator, {
      moderationCase,
      target: targetsById.get(moderationCase.targetId),
      author: authors.find((author) => author.id === moderationCase.authorId),
      reports: reports.filter(isOfCase),
      appeals: appeals.filter(isOfCase),
      hideAction: hideActions.find((action) => action.id === moderationCase.hideActionId),
    });
  });
};

export const listQueue = async (context, moderator, query) => {
  const [page, counts] = await Promise.all([
    selectQueuePage(context.db, query),
    countOpenCases(context.db),
  ]);
  return { ...page, items: await formatItems(context, moderator, page.items), counts };
};

/** Any target in the shape of a queue item, whether or not it was ever reported. */
export const getQueueItem = async (context, moderator, reference) => {
  const { authorId } = await requireTarget(context.db, reference);
  const moderationCase = (await findCase(context.db, reference.targetId)) ?? {
    ...EMPTY_CASE,
    ...reference,
    authorId,
  };
  return (await formatItems(context, moderator, [moderationCase]))[0];
};
