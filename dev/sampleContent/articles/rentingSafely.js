export default {
  ageHours: 200,
  isForAllCities: true,
  cover: ['room', 1],
  titleZh: '人还没到，房怎么租才不踩坑',
  titleEn: 'Renting a room before you land',
  buildBodyZh: () => `
隔着半个地球找房，最怕钱转过去，房子却不存在。不管去哪座城市，下面几条都用得上。

## 转账之前

1. 要求**实时视频看房**，从门牌号一路拍进房间。
2. 把房源照片拿去以图搜图。
3. 核对合同、证件和收款账户上是不是同一个名字。

## 听到这句话就停下

> “我人在外地，你先付押金，钥匙寄给你。”

押金上限和退租规定各地不同，签字前查一查当地政府的租房指南。实在拿不准，就先订两周短租，落地再慢慢看。`,
  buildBodyEn: () => `
The worst outcome of a search from half a world away is paying for a room that does not exist. These checks work in any city.

## Before you send money

1. Ask for a **live video tour**, from the street number to the room.
2. Run the listing's photos through an image search.
3. Check that the lease, the ID and the bank account have the same name.

## Stop when you hear this

> "I'm out of town. Send the deposit and I'll mail you the keys."

Deposit limits and notice periods vary, so read the local government's guide before you sign. If in doubt, book two weeks somewhere and look after you land.`,
};
