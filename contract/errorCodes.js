/** The HTTP status of each `error.code`. The app translates the code. */
export const ERROR_STATUSES = {
  invalid_input: 400,
  invalid_cursor: 400,
  invalid_code: 400,
  invalid_id_token: 400,
  invalid_media: 400,
  media_not_found: 400,
  video_too_long: 400,

  unauthenticated: 401,

  forbidden: 403,
  suspended: 403,
  onboarding_required: 403,
  removed_from_event: 403,

  not_found: 404,
  address_not_found: 404,

  possible_duplicate: 409,
  too_many_saved_items: 409,
  event_closed: 409,
  capacity_below_going_count: 409,
  not_in_people: 409,
  edit_conflict: 409,
  already_resolved: 409,
  already_appealed: 409,

  too_large: 413,
  unsupported_media: 415,
  update_required: 426,
  rate_limited: 429,

  internal_error: 500,
  service_unavailable: 503,
  mail_unavailable: 503,
  provider_unavailable: 503,
  video_unavailable: 503,
};
