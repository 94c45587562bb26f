/** The codes in an error's `fields`. The app translates each, with its `limit`. */
export const FIELD_ERROR_CODES = [
  'required',
  'invalid',
  'too_short',
  'too_long',
  'too_small',
  'too_big',
  'too_many',
  'too_many_images',
  'image_unavailable',
  'markdown_too_complex',
  'invalid_characters',
  'invalid_email',
  'invalid_code_format',
  'invalid_url',
  'invalid_phone',
  'invalid_wechat_id',
  'contact_required',
  'not_integer',
  'in_the_past',
  'before_start',
  'nonexistent_time',
];

/** Adds a coded issue from inside a zod refinement or transform, and skips later checks. */
export const addFieldIssue = (refinementContext, fieldError, path = []) =>
  refinementContext.addIssue({ code: 'custom', params: fieldError, path, continue: false });

/** Reduces a zod issue to `{code, limit?}`, so that the server and the forms report alike. */
export const describeIssue = (issue) => {
  if (issue.params) return issue.params;
  if (issue.code === 'too_big') {
    const code = { array: 'too_many', string: 'too_long' }[issue.origin] ?? 'too_big';
    return { code, limit: Number(issue.maximum) };
  }
  if (issue.code === 'too_small' && issue.origin === 'number') {
    return { code: 'too_small', limit: Number(issue.minimum) };
  }
  const isMissing = [undefined, null, ''].includes(issue.input);
  return { code: isMissing ? 'required' : 'invalid' };
};
