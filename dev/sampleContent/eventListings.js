/**
 * `weekday` counts from Sunday as 0, and names its next occurrence; `weekOffset` moves that by
 * whole weeks. `attendees` sign up in order, so those beyond `capacity` are waitlisted.
 */
export const EVENT_LISTINGS = {
  pastBadminton: {
    host: 'host',
    title: '周六羽毛球，老地方',
    description: '双打轮转，两片场地。场地费 AA，每人 12 刀。',
    schedule: { weekday: 6, weekOffset: -2, startTime: '19:00', endTime: '21:00' },
    location: { venue: 'Edithvale Community Centre, 131 Finch Ave W', lat: 43.7772, lng: -79.4266 },
    capacity: 8,
    cover: ['badminton', 1],
    attendees: ['member', 'developer', 'student', 'nurse', 'designer', 'realtor'],
  },
  badminton: {
    host: 'host',
    title: '周六羽毛球，新手友好',
    description:
      '每周固定局，两片场地，双打轮转，人人都有得打。\n\n场地费 AA，每人 12 刀，打完现场结。球我来带，没有拍子可以借。请穿室内运动鞋。\n\n来不了记得早点取消，位置会自动留给候补的朋友。',
    schedule: { weekday: 6, startTime: '19:00', endTime: '21:00' },
    location: { venue: 'Edithvale Community Centre, 131 Finch Ave W', lat: 43.7772, lng: -79.4266 },
    capacity: 8,
    cover: ['badminton', 0],
    attendees: [
      'developer',
      'student',
      'nurse',
      'designer',
      'hiker',
      'accountant',
      'lawyer',
      'realtor',
      'newcomer',
      'member',
      'foodie',
    ],
    announcement: '这周是 3 号和 4 号场，进门右转。提前十分钟到，一起热个身。',
  },
  dumplings: {
    host: 'retiree',
    title: '一起包饺子：从和面学起',
    description:
      '猪肉白菜、韭菜鸡蛋两种馅，材料我备好，每人 10 刀。不会擀皮没关系，包教包会，吃不完的带回家。欢迎带孩子，也欢迎刚来多伦多的新朋友。',
    schedule: { weekday: 0, startTime: '14:00', endTime: '17:30' },
    location: {
      venue: 'Agincourt Recreation Centre, 31 Glen Watford Dr',
      lat: 43.7884,
      lng: -79.2757,
    },
    capacity: 16,
    cover: ['dumplings', 0],
    attendees: ['parent', 'member', 'newcomer', 'foodie', 'editor', 'designer', 'student'],
    announcement: '请自带围裙和一个饭盒。',
  },
  boardGames: {
    host: 'developer',
    title: 'Board game night 桌游夜',
    description:
      'Avalon, Catan and 三国杀, in whatever mix of English, Mandarin and Cantonese the table speaks. We teach the rules. The table fee is $9 each, and most people come on their own.',
    schedule: { weekday: 5, startTime: '18:30', endTime: '22:30' },
    location: { venue: '600 Bloor St W', lat: 43.6648, lng: -79.4131 },
    capacity: 6,
    cover: ['boardGames', 0],
    attendees: ['student', 'lawyer', 'designer', 'moderator'],
  },
  taxClinic: {
    host: 'accountant',
    title: '第一次报税答疑会',
    description:
      '给留学生和新移民的免费小讲座：要准备哪些单据，学费怎么抵税，哪些福利别漏领。讲半小时，剩下的时间随便问。',
    schedule: { weekday: 3, startTime: '19:00', endTime: '20:30' },
    location: { venue: 'North York Central Library, 5120 Yonge St', lat: 43.7683, lng: -79.4144 },
    attendees: ['newcomer', 'student', 'parent'],
  },
  hike: {
    host: 'hiker',
    title: '士嘉堡悬崖湖边徒步',
    description:
      '全程约 7 公里，路很平，边走边聊。停车场集合，过时不候。自带水和午饭，湖边风大，多带一件外套。',
    schedule: { weekday: 6, weekOffset: 1, startTime: '09:30', endTime: '13:00' },
    location: { venue: "Bluffer's Park, 1 Brimley Rd S", lat: 43.7074, lng: -79.2323 },
    capacity: 20,
    cover: ['lake', 0],
    attendees: ['host', 'nurse', 'retiree', 'editor', 'developer', 'newcomer'],
  },
  bookClub: {
    host: 'editor',
    title: '读书会：汪曾祺《人间滋味》',
    description: '没读完也可以来。每人挑一段最馋的念一念，再聊聊自己最想念的那道家乡菜。',
    schedule: { weekday: 0, weekOffset: 1, startTime: '15:00', endTime: '17:00' },
    location: { venue: 'Toronto Reference Library, 789 Yonge St', lat: 43.6718, lng: -79.3867 },
    capacity: 10,
    cover: ['books', 0],
    attendees: ['foodie', 'retiree', 'accountant'],
  },
};
