// `member` and `moderator` stay out of People, so that a test login shows the invitation.
const POSITIONS = {
  host: { lat: 43.768, lng: -79.413 },
  editor: { lat: 43.668, lng: -79.404 },
  foodie: { lat: 43.804, lng: -79.288 },
  newcomer: { lat: 43.779, lng: -79.416 },
  parent: { lat: 43.849, lng: -79.342 },
  retiree: { lat: 43.786, lng: -79.279 },
  accountant: { lat: 43.842, lng: -79.392 },
  nurse: { lat: 43.689, lng: -79.301 },
  developer: { lat: 43.641, lng: -79.394 },
  student: { lat: 43.659, lng: -79.397 },
  designer: { lat: 43.645, lng: -79.419 },
  hiker: { lat: 43.646, lng: -79.524 },
  realtor: { lat: 43.767, lng: -79.387 },
  lawyer: { lat: 43.707, lng: -79.398 },
};

const CONTACT_REQUESTS = [
  {
    sender: 'member',
    recipient: 'host',
    hoursAgo: 200,
    note: '一舟你好，我是上周羽毛球局的小满，想进你们的约球群～',
    details: { wechatId: 'sample_xiaoman' },
    recipientDetails: { wechatId: 'sample_yizhou', phone: '416-555-0142' },
  },
  {
    sender: 'member',
    recipient: 'student',
    hoursAgo: 120,
    note: '同是多大的！期末一起去 Robarts 自习吗？',
    details: { wechatId: 'sample_xiaoman' },
    recipientDetails: { wechatId: 'sample_juzi' },
  },
  {
    sender: 'member',
    recipient: 'designer',
    hoursAgo: 30,
    note: 'Hi Vivian, I shoot film too. Up for a photo walk in Kensington Market?',
    details: { wechatId: 'sample_xiaoman' },
  },
  {
    sender: 'developer',
    recipient: 'host',
    hoursAgo: 20,
    note: 'Fellow Waterloo grad here. Looking for a doubles partner on weeknights.',
    details: { phone: '647-555-0177' },
  },
  {
    sender: 'newcomer',
    recipient: 'host',
    hoursAgo: 3,
    note: '你好！我刚搬到北约克，看到你常组织活动，想跟着认识些新朋友。',
    details: { wechatId: 'sample_xiaolu' },
  },
];

export default async function loadPeople({ members, runHoursAgo }) {
  for (const [memberKey, position] of Object.entries(POSITIONS)) {
    await members[memberKey].patch('/me', { visibleInPeople: true });
    await members[memberKey].put('/me/location', position);
  }

  for (const { sender, recipient, hoursAgo, note, details, recipientDetails } of CONTACT_REQUESTS) {
    await runHoursAgo(hoursAgo, async () => {
      const recipientId = members[recipient].id;
      const { id } = await members[sender].post('/contacts', { recipientId, note, ...details });
      if (recipientDetails)
        await members[recipient].post(`/contacts/${id}/accept`, recipientDetails);
    });
  }
}
