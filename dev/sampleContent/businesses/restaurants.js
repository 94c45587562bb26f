export const RESTAURANTS = {
  dimSum: {
    place: {
      nameZh: '榕荫茶楼',
      nameEn: 'Banyan Shade Dim Sum',
      category: 'restaurant',
      address: '318 Spadina Ave, Toronto',
      lat: 43.6535,
      lng: -79.3985,
      phone: '416-555-0118',
      website: 'example.com/banyan-shade',
      serviceLanguages: ['mandarin', 'cantonese'],
    },
    photos: [['dimSum', 0]],
    reviews: [
      [
        'retiree',
        5,
        '喝了三十年早茶，这家的凤爪最像广州老味道。还是推车的，阿姨记得住熟客喝什么茶。',
      ],
      [
        'designer',
        5,
        'My grandmother approves, which never happens. Get the rice rolls and the egg tarts.',
      ],
      ['parent', 4, '有宝宝椅，带孩子方便。周末十点半以后要等位，附近不好停车，建议坐 510 电车。'],
      ['nurse', 5, '下了夜班直接过来，八点就开门，一碗艇仔粥下去整个人都缓过来了。'],
      [
        'foodie',
        5,
        '虾饺皮薄，一口两只整虾；流沙包要趁热。工作日十一点前小中大点同价，两个人四十刀吃到扶墙。',
        [
          ['dimSum', 1],
          ['dumplings', 1],
          ['dimSum', 2],
        ],
      ],
    ],
  },
  hotPot: {
    place: {
      nameZh: '雾江老灶火锅',
      nameEn: 'Misty River Hot Pot',
      category: 'restaurant',
      address: '5418 Yonge St, North York',
      lat: 43.7752,
      lng: -79.4147,
      phone: '416-555-0142',
      serviceLanguages: ['mandarin'],
    },
    photos: [['hotPot', 0]],
    reviews: [
      ['student', 5, '重庆人认证，微辣是真的辣。毛肚很脆，晚上九点半以后凭学生证打八五折。'],
      ['host', 5, '每次打完球十个人来都坐得下，提前一天打电话能留包间。人均五十左右。'],
      ['member', 4, '锅底很香，小料台也干净。就是吃完一身味，别穿羽绒服进去。'],
    ],
  },
  noodles: {
    place: {
      nameZh: '陇上一碗面',
      nameEn: 'One Bowl Lanzhou',
      category: 'restaurant',
      address: '236 College St, Toronto',
      lat: 43.6584,
      lng: -79.3982,
      serviceLanguages: ['mandarin'],
    },
    photos: [['noodles', 0]],
    reviews: [
      ['member', 5, '从图书馆走过来五分钟。面是现拉的，二细最筋道，还能免费加一次面。'],
      [
        'developer',
        4,
        'Clear broth, real hand-pulled noodles, in and out in twenty minutes. Debit or cash only.',
      ],
    ],
  },
  dumplings: {
    place: {
      nameZh: '松花江畔饺子馆',
      category: 'restaurant',
      address: '3278 Midland Ave, Scarborough',
      lat: 43.8052,
      lng: -79.2884,
      phone: '416-555-0167',
      serviceLanguages: ['mandarin'],
    },
    photos: [],
    reviews: [
      [
        'retiree',
        5,
        '酸菜是老板自己腌的，锅包肉是哈尔滨做法。冻饺子五十个一袋，冬天囤两袋心里踏实。',
        [['dumplings', 0]],
      ],
      ['hiker', 3, '分量实在，味道也行，就是饭点只有一个人招呼，等了快四十分钟。'],
    ],
  },
  bubbleTea: {
    place: {
      nameZh: '半日闲茶',
      nameEn: 'Slow Afternoon Tea',
      category: 'restaurant',
      address: '2236 Yonge St, Toronto',
      lat: 43.7058,
      lng: -79.3983,
      serviceLanguages: ['mandarin'],
    },
    photos: [['bubbleTea', 0]],
    reviews: [['student', 4, '桂花乌龙三分糖刚刚好。二楼有插座，赶论文坐一下午也没人催。']],
  },
  bakery: {
    place: {
      nameZh: '晨光街饼家',
      nameEn: 'First Light Bakery',
      category: 'restaurant',
      address: '612 Gerrard St E, Toronto',
      lat: 43.6658,
      lng: -79.3512,
      serviceLanguages: ['cantonese'],
    },
    photos: [['bakery', 0]],
    reviews: [
      ['foodie', 5, '菠萝包下午三点出炉，掐着点去，外皮酥到掉渣。蛋挞买五送一。'],
      [
        'lawyer',
        5,
        'The same coconut buns that I had after Saturday Chinese school. Still under two dollars.',
      ],
    ],
  },
};
