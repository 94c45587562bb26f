export const FIRST_WEEK_GUIDE = {
  author: 'accountant',
  hoursAgo: 480,
  title: '登陆第一周要办的 6 件事（按顺序）',
  body: '被问了太多次，整理成一帖：\n\n1. 办手机号，后面每一步都要填\n2. 去 Service Canada 办 SIN，当场就能拿到\n3. 银行开户，顺便申请新移民信用卡，早点攒信用记录\n4. 去 ServiceOntario 办医疗卡，记得带住址证明\n5. 买一张 PRESTO 卡\n6. 办图书馆卡，免费，中文书不少\n\n官方说明见 https://www.ontario.ca/page/getting-settled-ontario，有问题楼下问。',
  tags: ['新移民', '攻略'],
  photos: [['skyline', 1]],
  replies: [
    {
      author: 'newcomer',
      body: '太及时了！住在民宿的话，住址证明怎么办？',
      replies: [{ author: 'accountant', body: '等签了租约再去，带上租约原件最稳妥。' }],
    },
    { author: 'retiree', body: '补充一条：图书馆有免费的英语角，我就是在那儿敢开口的。' },
  ],
};

export const QUESTIONS = [
  {
    author: 'newcomer',
    hoursAgo: 5,
    title: '北约克有说普通话的牙医吗？',
    body: '智齿疼了两天，英文描述症状实在没底气。住 Yonge 夹 Finch 附近，没车，公司有牙科保险。求推荐，周六能看最好。',
    tags: ['看病', '北约克', '求助'],
    replies: [
      {
        author: 'nurse',
        isAnswer: true,
        body: 'Finch 站附近好几家都有中文前台。打电话时说 emergency exam，一般能排得很快；再问一句能不能 direct billing，就不用自己垫钱。如果发烧或脸肿了别等，直接去急诊。',
        replies: [
          { author: 'newcomer', body: '照你说的打了电话，约到明天上午了，谢谢！' },
          { author: 'nurse', body: '那就好，今晚先别吃太烫的。' },
        ],
      },
      { author: 'realtor', body: '拔之前让诊所先向保险公司报个价，心里有数。' },
      { author: 'developer', body: 'Had mine out last spring. Stock up on congee before you go.' },
    ],
  },
  {
    author: 'member',
    hoursAgo: 9,
    title: '第一次在多伦多过冬，雪地靴怎么选？',
    body: '广东人，这辈子没见过这么大的雪。每天从地铁站走到学校十五分钟，预算 200 刀以内，防滑比好看重要。',
    tags: ['过冬', '留学', '求助'],
    photos: [['snowStreet', 0]],
    replies: [
      {
        author: 'retiree',
        body: '东北人给你支个招：买大半码，配羊毛袜。一定要防水的，路口的雪水坑比看着深。',
      },
      {
        author: 'hiker',
        body: '回家记得把鞋上的盐擦掉，不然一个冬天就废了。',
        replies: [{ author: 'member', body: '原来那圈白印是盐！学到了。' }],
      },
    ],
  },
  {
    author: 'student',
    hoursAgo: 30,
    title: '房东要我一次付清半年房租，正常吗？',
    body: '看中一间次卧，房东说我没有信用记录，要先付六个月，另收 500 刀清洁押金。第一次租房，心里没底。',
    tags: ['租房', '留学', '求助'],
    replies: [
      {
        author: 'lawyer',
        isAnswer: true,
        body: "In Ontario a landlord can require last month's rent and a refundable key deposit, but not a cleaning deposit or six months up front. Ask for the standard lease: https://www.ontario.ca/page/guide-ontarios-standard-lease",
      },
      {
        author: 'realtor',
        body: '可以提供录取信和存款证明代替信用记录。没实地看过房，一分钱都别转。',
      },
    ],
  },
  {
    author: 'designer',
    hoursAgo: 20,
    title: 'Mandarin practice for a Cantonese speaker?',
    body: 'I grew up here speaking Cantonese at home, and my Mandarin stops at ordering food. Happy to trade: an hour of English or portfolio feedback for an hour of Mandarin. Downtown, weekends.',
    tags: ['language exchange', '找搭子'],
    replies: [
      {
        author: 'member',
        body: '我可以！正好想练面试英语。',
        replies: [{ author: 'designer', body: '太好了! First bubble tea is on me.' }],
      },
    ],
  },
  {
    author: 'parent',
    hoursAgo: 52,
    title: '孩子不肯说中文了，大家怎么坚持的？',
    body: '乐乐上一年级以后，我说中文他回英文。周末中文班上得不情不愿，想听听过来人的办法。',
    tags: ['带娃', '求助'],
    replies: [
      {
        author: 'lawyer',
        body: 'I was that kid. Saturday school did little, but weekly calls with my grandmother worked, because she was the one person I had to speak Chinese with.',
      },
      {
        author: 'editor',
        body: '别把中文变成作业。睡前读《西游记》，停在最精彩的地方，第二天他自己会来问。',
      },
    ],
  },
  {
    author: 'newcomer',
    hoursAgo: 150,
    title: '国内驾照换安省驾照，要从 G1 考起吗？',
    body: '国内驾龄五年，想在开春前拿到驾照。需要准备哪些材料？',
    tags: ['考驾照', '新移民'],
    replies: [
      {
        author: 'hiker',
        body: '笔试都要考。带上驾照原件和认可的翻译件，驾龄够的话不用等就能约路考。建议先找教练练几次，这边很看重看盲点。',
      },
    ],
  },
  {
    author: 'student',
    hoursAgo: 200,
    body: '留学生没有收入也要报税吗？室友说报了还能拿钱，真的假的？',
    tags: ['报税', '留学'],
    replies: [
      {
        author: 'accountant',
        isAnswer: true,
        body: '建议报。学费抵税额可以留到工作以后用，符合条件还能领补助。三四月份学校和社区都有免费的报税服务。',
      },
    ],
  },
  {
    author: 'developer',
    hoursAgo: 75,
    title: 'Parents visiting for six months. How do I keep them from getting bored?',
    body: "They don't drive or speak English, and I'm at work all day. We're near Don Mills station.",
    tags: ['父母探亲', '北约克'],
    replies: [
      {
        author: 'retiree',
        body: '带他们去社区中心，上午有太极和乒乓球，一多半人讲中文。去上两回就有伴儿了。',
      },
    ],
  },
  {
    author: 'nurse',
    hoursAgo: 0.4,
    body: '下个月回国三周，家里两只猫想找人上门喂。大家一般是找朋友还是找宠物保姆？大概什么价？',
    tags: ['宠物', '求助'],
  },
];
