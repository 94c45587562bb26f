const REPORTED_POSTS = [
  {
    author: 'scammer',
    hoursAgo: 5,
    title: 'Finch 地铁口全新公寓，$850 全包',
    body: '本人在国内暂时回不去，不方便看房。诚心要的先付押金两个月，到账后钥匙寄给你，手慢无。',
    photos: [
      ['room', 1],
      ['room', 2],
    ],
    reports: [
      {
        reporter: 'realtor',
        reason: 'scam',
        note: '照片是从别的房源盗的，这栋楼一居室至少 $2,300。',
      },
      { reporter: 'newcomer', reason: 'scam' },
      { reporter: 'student', reason: 'spam' },
    ],
  },
  {
    author: 'scammer',
    hoursAgo: 52,
    title: '长期出加币，量大从优',
    body: '个人換 匯，比银行划算，人民币到账后十分钟内 EMT 给你。交学费的同学优先。',
    reports: [{ reporter: 'accountant', reason: 'scam' }],
  },
];

const createReportedPost = async ({ cityId, members, runHoursAgo }, sample) => {
  const { hoursAgo, title, body, photos = [], reports } = sample;
  const author = members[sample.author];
  const mediaIds = await Promise.all(photos.map((photo) => author.uploadImage(...photo)));
  const post = await runHoursAgo(hoursAgo, () =>
    author.post('/posts', { cityId, title, body, mediaIds }),
  );
  for (const { reporter, ...fields } of reports) {
    await runHoursAgo(hoursAgo / 2, () =>
      members[reporter].post('/reports', { targetType: 'post', targetId: post.id, ...fields }),
    );
  }
};

const createAppealedSuspension = async ({ cityId, members, runHoursAgo }) => {
  const { spammer, moderator } = members;
  const post = await runHoursAgo(30, () =>
    spammer.post('/posts', { cityId, body: 'Essay 代写、网课全包，名校硕博团队，不过全额退款。' }),
  );
  await runHoursAgo(28, () =>
    moderator.post('/moderation/actions', {
      targetType: 'post',
      targetId: post.id,
      action: 'suspend',
      reason: 'spam',
      note: '社区不允许发布代写、代考广告。',
      hideScope: 'target',
    }),
  );

  const { items: decisions } = await spammer.get('/me/decisions');
  const decisionId = decisions.find(({ action }) => action === 'hide').id;
  await runHoursAgo(3, () =>
    spammer.post('/appeals', {
      decisionId,
      text: '我们其实做的是论文辅导，文案写得不妥，可以改了再发吗？',
    }),
  );
};

export default async function loadSafety(community) {
  const { host, scammer, spammer } = community.members;
  for (const sample of REPORTED_POSTS) await createReportedPost(community, sample);
  await createAppealedSuspension(community);
  for (const { id } of [scammer, spammer]) await host.put(`/blocks/${id}`);
}
