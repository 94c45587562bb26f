import { buildAppLink } from '@guzhi/contract/links';
import { describe, expect, it } from 'vitest';

import { createEventFixture, getTestEvent, hideTestEvent } from '../../../test/eventFactories.js';
import { createTestBlock, createTestPost } from '../../../test/factories.js';
import { listAllIds } from '../../../test/lists.js';
import { startTestServer } from '../../../test/testServer.js';

const server = await startTestServer();

const getLinkPreview = async (viewer, event) => {
  const body = buildAppLink({ type: 'event', id: event.id });
  return (await createTestPost(viewer, { body })).linkPreviews[0];
};

it('previews a link to a visible event', async () => {
  const { event, viewer } = await createEventFixture(server, { title: '包饺子' });

  expect(await getLinkPreview(viewer, event)).toMatchObject({ isAvailable: true, title: '包饺子' });
});

describe.each([
  ['whose host the viewer blocked', ({ viewer, host }) => createTestBlock(server, viewer, host)],
  ['whose host blocked the viewer', ({ viewer, host }) => createTestBlock(server, host, viewer)],
  ['that is hidden', ({ event }) => hideTestEvent(server, event)],
])('an event %s', (_, revokeAccess) => {
  const createFixture = async () => {
    const fixture = await createEventFixture(server);
    await revokeAccess(fixture);
    return fixture;
  };

  it("is not in the city's list", async () => {
    const { viewer } = await createFixture();

    expect(await listAllIds(viewer, `/events?cityId=${viewer.cityId}`)).toEqual([]);
  });

  it('has no link preview', async () => {
    const { event, viewer } = await createFixture();

    expect((await getLinkPreview(viewer, event)).isAvailable).toBe(false);
  });

  it.each([
    ['GET', ''],
    ['GET', '/attendees'],
    ['PUT', '/rsvp'],
  ])('returns 404 for %s /events/:id%s', async (method, suffix) => {
    const { path, viewer } = await createFixture();

    expect((await viewer.api.sendRequest(method, `${path}${suffix}`)).status).toBe(404);
  });
});

it('keeps a hidden event readable to its host and attendees', async () => {
  const { event, host, attendees } = await createEventFixture(server, { attendeeCount: 1 });

  await hideTestEvent(server, event);

  expect((await getTestEvent(host, event)).isHidden).toBe(true);
  expect((await getTestEvent(attendees[0], event)).isHidden).toBe(true);
});

it('omits attendees blocked in either direction and keeps goingCount', async () => {
  const { event, path, viewer, attendees } = await createEventFixture(server, { attendeeCount: 3 });

  await createTestBlock(server, viewer, attendees[0]);
  await createTestBlock(server, attendees[1], viewer);

  expect(await listAllIds(viewer, `${path}/attendees`)).toEqual([attendees[2].id]);
  expect((await getTestEvent(viewer, event)).goingCount).toBe(3);
});
