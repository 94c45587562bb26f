import { randomUUID } from 'node:crypto';

import { sql } from 'drizzle-orm';
import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { createTestPost, createTestUser } from '../../../test/factories.js';
import { listHighlights, listSearchIds, listSearchResults } from '../../../test/searchRequests.js';
import { startTestServer } from '../../../test/testServer.js';
import { buildScope } from '../searchIndex/scopes.js';
import { RESULT_TYPES } from './resultTypes.js';

const server = await startTestServer();

const createSmallCityAuthor = () => createTestUser(server);

/** The city's newest documents are empty and fill the sample, so every term counts as rare. */
const createLargeCityAuthor = async () => {
  const author = await createTestUser(server);
  await server.db.execute(sql`
    insert into search_documents
      (id, source_type, scope, target_id, target_time, match_text, passages, tokens)
    select gen_random_uuid(), 'reply', ${buildScope('post', author.cityId)}, ${randomUUID()},
      '9999-01-01', '', '[]', ''
    from generate_series(1, ${RESULT_TYPES.post.maxSampleSize})`);
  return author;
};

const searchBody = async (body, query, createAuthor = createSmallCityAuthor) => {
  const author = await createAuthor();
  await createTestPost(author, { body });
  return listSearchResults(author, query);
};

describe.each([
  ['a scan', createSmallCityAuthor],
  ['the token index', createLargeCityAuthor],
])('matching by %s', (_method, createAuthor) => {
  it.each([
    ['牙医', '北约克有说普通话的牙医吗', ['牙医']],
    ['牙', '北约克有说普通话的牙医吗', ['牙']],
    ['牙醫', '北约克有说普通话的牙医吗', ['牙医']],
    ['牙医', '北約克有講廣東話的牙醫嗎', ['牙醫']],
    ['牙医　北约克？', '北约克有说普通话的牙医吗', ['北约克', '牙医']],
    ['G2路考', '明天考Ｇ２ 路考', ['Ｇ２', '路考']],
    ['ＤＥＮＴ', 'A student needs a Dentist', ['Dent']],
    ['cafe', 'Cafe\u0301 and Café', ['Cafe\u0301', 'Café']],
    ['牙医', '㎏ ﬁ … 👨‍👩‍👧 牙医', ['牙医']],
    ['𠮷野', '去𠮷野家', ['𠮷野']],
    ['ラーメン', '豚骨ラーメン屋', ['ラーメン']],
    ['t&t', 'Try T&T today', ['T&T']],
    ['🏸', '周末打🏸', ['🏸']],
    ['👨‍👩‍👧', '全家👨‍👩‍👧出游', ['👨‍👩‍👧']],
    ['？？', '真的吗??', ['??']],
    ['%', '小费15%够吗', ['%']],
    ['_', 'wechat_id', ['_']],
    ["'", "it's", ["'"]],
    ['\\', 'C:\\users', ['\\']],
    ['a & b', 'plan a & b', ['a', '&', 'b']],
    [':*', 'kiss :*', [':*']],
  ])('finds and highlights %j in %j', async (query, body, expectedHighlights) => {
    const [result] = await searchBody(body, query, createAuthor);

    expect(listHighlights(result.match.snippet)).toEqual(expectedHighlights);
  });

  it.each([
    ['牙医', '牙疼去医院'],
    ['牙医', '拔牙，医生很好'],
    ['普通话', '普通人的通话'],
    ['dent', 'student'],
    ['牙医 万锦', '北约克的牙医'],
    ['t&t', 'try this & that'],
    ...['%', '_', "'", 'a & b', ':*', '!(|', 'post', ' ', '\u0301'].map((query) => [
      query,
      'a b 牙医',
    ]),
  ])('does not find %j in %j', async (query, body) => {
    expect(await searchBody(body, query, createAuthor)).toEqual([]);
  });

  it.each([
    ['a word longer than a lexeme', 'a'.repeat(5000), 'a'.repeat(50)],
    ['the end of repetitive text', `${'哈'.repeat(4998)}牙医`, '哈牙医'],
  ])('finds %s', async (_, body, query) => {
    expect(await searchBody(body, query, createAuthor)).toHaveLength(1);
  });

  it('finds a post by any run of its Chinese characters', async () => {
    const author = await createAuthor();
    const post = await createTestPost(author);
    const hanCharacter = fc
      .oneof(fc.integer({ min: 0x4e00, max: 0x9fa5 }), fc.integer({ min: 0x20000, max: 0x2a6d6 }))
      .map((codePoint) => String.fromCodePoint(codePoint));
    const character = fc.oneof(hanCharacter, fc.constantFrom(...'乾隆著名瞭解頭髮後面牙醫哈々〇'));
    const run = fc.string({ unit: character, minLength: 1, maxLength: 8 });
    const context = fc.string({ unit: fc.oneof(character, fc.constantFrom(...'aZ2 ，\n😀')) });

    const property = fc.asyncProperty(context, run, context, async (prefix, query, suffix) => {
      await author.api.patch(`/posts/${post.id}`, { body: prefix + query + suffix });
      expect(await listSearchIds(author, query)).toEqual([post.id]);
    });

    await fc.assert(property, { seed: 8, numRuns: 60 });
  });
});

describe('snippets', () => {
  it('cuts a long line around its first match', async () => {
    const [{ match }] = await searchBody(
      `${'前'.repeat(200)}，想找牙医${'后'.repeat(200)}`,
      '牙医',
    );

    expect(match.snippet.text).toBe(`…想找牙医${'后'.repeat(78)}…`);
  });

  it('uses the line that has the most terms', async () => {
    const [{ match }] = await searchBody('牙医名单\n万锦的牙医\n万锦的眼科', '万锦 牙医');

    expect(match.snippet.text).toBe('万锦的牙医');
  });

  it('highlights the title and has no snippet when only the title matches', async () => {
    const author = await createTestUser(server);
    await createTestPost(author, { title: '求推荐牙医' });

    const [{ match }] = await listSearchResults(author, '牙医');

    expect(match).toEqual({
      titles: [{ text: '求推荐牙医', highlights: [{ start: 3, end: 5 }] }],
      snippet: null,
    });
  });
});
