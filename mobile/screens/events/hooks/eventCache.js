import {
  findCachedItem,
  refreshPagedQueries,
  removeCachedItems,
  updateCachedItem,
} from '../../../services/pagedCache';
import { HOME_QUERY_KEY } from '../../../services/queryClient';

export const eventKeys = {
  all: ['events'],
  lists: ['events', 'list'],
  list: (filter) => ['events', 'list', filter],
  // Also the prefix of the event's attendees and announcements.
  event: (id) => ['events', 'event', id],
  attendees: (id, state) => ['events', 'event', id, 'attendees', state],
  announcements: (id) => ['events', 'event', id, 'announcements'],
};

const invalidateHome = (queryClient) => queryClient.invalidateQueries({ queryKey: HOME_QUERY_KEY });

export const findEventCard = (queryClient, id) =>
  findCachedItem(queryClient, eventKeys.lists, id) ??
  queryClient
    .getQueriesData({ queryKey: HOME_QUERY_KEY })
    .flatMap(([, home]) => home?.events ?? [])
    .find((card) => card.id === id);

/** Rewrites the event's cards in place, so that no other row renders again. */
export const updateEventCards = (queryClient, id, fields) => {
  const { description, linkPreviews, ...cardFields } = fields;
  const updateCard = (card) => (card.id === id ? { ...card, ...cardFields } : card);
  updateCachedItem(queryClient, eventKeys.lists, id, updateCard);
  queryClient.setQueriesData(
    { queryKey: HOME_QUERY_KEY },
    (home) => home && { ...home, events: home.events.map(updateCard) },
  );
};

export const removeEventCards = (queryClient, id) => {
  removeCachedItems(queryClient, eventKeys.lists, (card) => card.id === id);
  invalidateHome(queryClient);
};

export const updateCachedEvent = (queryClient, id, changes) => {
  queryClient.setQueryData(eventKeys.event(id), (event) => event && { ...event, ...changes });
  updateEventCards(queryClient, id, changes);
};

/** Reloads the event with its attendees and announcements. */
export const invalidateEvent = (queryClient, id, options) =>
  queryClient.invalidateQueries({ queryKey: eventKeys.event(id) }, options);

export const refreshGoingLists = (queryClient) =>
  refreshPagedQueries(queryClient, eventKeys.list({ going: true }));

export const refreshEventLists = (queryClient) => {
  refreshPagedQueries(queryClient, eventKeys.lists);
  invalidateHome(queryClient);
};

export const cacheSavedEvent = (queryClient, event) => {
  queryClient.setQueryData(eventKeys.event(event.id), event);
  refreshEventLists(queryClient);
};
