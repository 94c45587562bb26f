import { buildAppLink } from '@guzhi/contract/links';
import { describe, expect, it } from 'vitest';

import { createTestBlock, createTestPost, createTestUsers } from '../../../test/factories.js';
import { listAllIds, listAllItems } from '../../../test/lists.js';
import { createTestImage } from '../../../test/mediaFactories.js';
import {
  createTestPlace,
  createTestReview,
  readPlace,
  sendReview,
  setTestPlaceStatus,
  setTestReviewStatus,
} from '../../../test/placeFactories.js';
import { startTestServer } from '../../../test/testServer.js';

const server = await startTestServer();

const createFixture = async () => {
  const [creator, author, viewer] = await createTestUsers(server, 3);
  const place = await createTestPlace(creator);
  return { creator, author, viewer, place, reviewsPath: `/places/${place.id}/reviews` };
};

describe('PUT /places/:id/reviews/me', () => {
  it('creates a review with 201, then edits it with 200', async () => {
    const { author, place, reviewsPath } = await createFixture();

    const creation = await sendReview(author, place, { rating: 5 });
    const edit = await sendReview(author, place, { rating: 2 });

    expect([creation.status, edit.status]).toEqual([201, 200]);
    const { id, createdAt } = creation.body;
    expect(await listAllItems(author, reviewsPath)).toMatchObject([{ id, createdAt, rating: 2 }]);
  });

  it('accepts null mediaIds', async () => {
    const { author, place } = await createFixture();

    expect((await sendReview(author, place, { mediaIds: null })).body.photos).toEqual([]);
  });

  it('accepts ten family emoji as ten characters', async () => {
    const { author, place } = await createFixture();

    expect((await sendReview(author, place, { text: '👨‍👩‍👧'.repeat(10) })).status).toBe(201);
  });

  it.each([
    [{ text: '👨‍👩‍👧'.repeat(5) }, { text: { code: 'too_short', limit: 10 } }],
    [{ rating: 6 }, { rating: { code: 'too_big', limit: 5 } }],
    [{ rating: 0 }, { rating: { code: 'too_small', limit: 1 } }],
  ])('returns a field error for %j', async (fields, expectedErrors) => {
    const { author, place } = await createFixture();

    expect((await sendReview(author, place, fields)).body.error.fields).toEqual(expectedErrors);
  });

  it('stores one review for two concurrent first reviews by one user', async () => {
    const { author, place } = await createFixture();

    const responses = await Promise.all([sendReview(author, place), sendReview(author, place)]);

    expect(responses.map((response) => response.status).sort()).toEqual([200, 201]);
    expect((await readPlace(author, place)).ratingCount).toBe(1);
  });

  it('returns 404 for a hidden place', async () => {
    const { author, place } = await createFixture();
    await setTestPlaceStatus(server, place, 'hidden');

    expect((await sendReview(author, place)).status).toBe(404);
  });
});

describe('rating', () => {
  it('is exact after 20 concurrent reviews', async () => {
    const authors = await createTestUsers(server, 20);
    const place = await createTestPlace(authors[0]);

    await Promise.all(
      authors.map((author, index) =>
        createTestReview(author, place, { rating: index < 7 ? 5 : 4 }),
      ),
    );

    expect(await readPlace(authors[0], place)).toMatchObject({
      ratingAvg: 4.4,
      ratingCount: 20,
      ratingCounts: [0, 0, 0, 13, 7],
    });
  });

  it.each([
    ['edited', ({ author, place }) => sendReview(author, place, { rating: 4 }), 4.5, 2],
    ['deleted', ({ author, reviewsPath }) => author.api.delete(`${reviewsPath}/me`), 5, 1],
    ['hidden', ({ review }) => setTestReviewStatus(server, review, 'hidden'), 5, 1],
  ])('is recomputed when a review is %s', async (_, changeReview, ratingAvg, ratingCount) => {
    const fixture = await createFixture();
    const { author, viewer, place } = fixture;
    await createTestReview(viewer, place, { rating: 5 });
    const review = await createTestReview(author, place, { rating: 1 });

    await changeReview({ ...fixture, review });

    expect(await readPlace(viewer, place)).toMatchObject({ ratingAvg, ratingCount });
  });
});

describe('a hidden review', () => {
  const createHiddenReview = async () => {
    const fixture = await createFixture();
    const review = await createTestReview(fixture.author, fixture.place);
    await setTestReviewStatus(server, review, 'hidden');
    return { ...fixture, review };
  };

  it('is listed only for its author', async () => {
    const { author, viewer, reviewsPath } = await createHiddenReview();

    expect(await listAllItems(author, reviewsPath)).toMatchObject([{ status: 'hidden' }]);
    expect(await listAllItems(viewer, reviewsPath)).toEqual([]);
  });

  it('stays hidden after an edit', async () => {
    const { author, place } = await createHiddenReview();

    expect((await createTestReview(author, place)).status).toBe('hidden');
  });

  it('stays hidden after it is deleted and written again', async () => {
    const { author, place, reviewsPath } = await createHiddenReview();
    await author.api.delete(`${reviewsPath}/me`);

    expect(await sendReview(author, place)).toMatchObject({
      status: 201,
      body: { status: 'hidden' },
    });
  });

  it('stays deleted when it is restored after its deletion', async () => {
    const { author, review, reviewsPath } = await createHiddenReview();
    await author.api.delete(`${reviewsPath}/me`);

    await setTestReviewStatus(server, review, 'visible');

    expect((await author.api.get(`${reviewsPath}/me`)).status).toBe(404);
  });
});

describe('review lists', () => {
  it('are sorted newest first', async () => {
    const { author, viewer, place, reviewsPath } = await createFixture();
    const olderReview = await createTestReview(author, place);
    server.clock.advanceTime(1000);
    const newerReview = await createTestReview(viewer, place);

    expect(await listAllIds(viewer, `${reviewsPath}?limit=1`)).toEqual([
      newerReview.id,
      olderReview.id,
    ]);
  });

  it("omit a blocked author's review, which still counts in the rating", async () => {
    const { author, viewer, place, reviewsPath } = await createFixture();
    await createTestReview(author, place);
    await createTestBlock(server, author, viewer);

    expect(await listAllIds(viewer, reviewsPath)).toEqual([]);
    expect(await listAllIds(viewer, `/reviews?authorId=${author.id}`)).toEqual([]);
    expect((await readPlace(viewer, place)).ratingCount).toBe(1);
  });

  it('of an author name each visible place', async () => {
    const { creator, author, viewer, place } = await createFixture();
    const hiddenPlace = await createTestPlace(creator);
    await createTestReview(author, place);
    await createTestReview(author, hiddenPlace);
    await setTestPlaceStatus(server, hiddenPlace, 'hidden');

    const reviews = await listAllItems(viewer, `/reviews?authorId=${author.id}`);

    expect(reviews).toMatchObject([{ place: { id: place.id, nameEn: place.nameEn } }]);
  });
});

describe('review photos', () => {
  const createReviewWithPhoto = async () => {
    const fixture = await createFixture();
    const photo = await createTestImage(fixture.author);
    const review = await createTestReview(fixture.author, fixture.place, { mediaIds: [photo.id] });
    return { ...fixture, photo, review };
  };

  const getCardPhotos = async (viewer) =>
    (await listAllItems(viewer, `/places?cityId=${viewer.cityId}`))[0].photos;

  it('appear on the card and the detail of a place without photos', async () => {
    const { viewer, place, photo } = await createReviewWithPhoto();

    expect(await getCardPhotos(viewer)).toEqual([photo]);
    expect((await readPlace(viewer, place)).reviewPhotos).toEqual([photo]);
  });

  it('appear on the link preview of a place without photos', async () => {
    const { viewer, place, photo } = await createReviewWithPhoto();

    const post = await createTestPost(viewer, {
      body: buildAppLink({ type: 'place', id: place.id }),
    });

    expect(post.linkPreviews).toMatchObject([{ imageUrl: photo.thumbUrl }]);
  });

  it("rank below the place's own photo", async () => {
    const { creator, viewer, place } = await createFixture();
    const ownPhoto = await createTestImage(creator);
    await creator.api.patch(`/places/${place.id}`, { mediaIds: [ownPhoto.id] });
    await createTestReview(viewer, place, { mediaIds: [(await createTestImage(viewer)).id] });

    expect(await getCardPhotos(viewer)).toEqual([ownPhoto]);
  });

  it('are kept by an edit without mediaIds', async () => {
    const { author, viewer, place, photo } = await createReviewWithPhoto();

    await createTestReview(author, place);

    expect(await getCardPhotos(viewer)).toEqual([photo]);
  });

  it.each([
    ['blocked', ({ viewer, author }) => createTestBlock(server, viewer, author)],
    ['hidden', ({ review }) => setTestReviewStatus(server, review, 'hidden')],
    ['deleted', ({ author, reviewsPath }) => author.api.delete(`${reviewsPath}/me`)],
  ])('of a %s review are omitted', async (_, removeReview) => {
    const fixture = await createReviewWithPhoto();

    await removeReview(fixture);

    expect(await getCardPhotos(fixture.viewer)).toEqual([]);
    expect((await readPlace(fixture.viewer, fixture.place)).reviewPhotos).toEqual([]);
  });
});
