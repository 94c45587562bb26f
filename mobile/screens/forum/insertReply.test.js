import { insertReply } from './insertReply';

const createReply = (id, parentId = null) => ({ id, parentId });
const getIds = (pages) => pages.map((page) => page.items.map((reply) => reply.id));

const firstPage = { items: [createReply('a'), createReply('a1', 'a')], nextCursor: 'cursor' };
const lastPage = { items: [createReply('a2', 'a'), createReply('b')], nextCursor: null };

describe('insertReply', () => {
  it('appends a top-level reply when every page is loaded', () => {
    const pages = insertReply([firstPage, lastPage], createReply('c'));

    expect(getIds(pages)).toEqual([
      ['a', 'a1'],
      ['a2', 'b', 'c'],
    ]);
  });

  it('prepends a top-level reply while later pages are unloaded', () => {
    expect(getIds(insertReply([firstPage], createReply('c')))).toEqual([['c', 'a', 'a1']]);
  });

  it('inserts a nested reply at the end of a thread that spans pages', () => {
    const pages = insertReply([firstPage, lastPage], createReply('a3', 'a'));

    expect(getIds(pages)).toEqual([
      ['a', 'a1'],
      ['a2', 'a3', 'b'],
    ]);
  });
});
