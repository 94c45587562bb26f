export const CONTENT_ROUTE_NAMES = {
  post: 'PostDetail',
  place: 'PlaceDetail',
  event: 'EventDetail',
  article: 'Article',
  user: 'Profile',
};

export const CONTENT_ICONS = {
  post: 'chatbubbles-outline',
  place: 'storefront-outline',
  event: 'calendar-outline',
  article: 'book-outline',
};
