import { updatePostSchema } from '@guzhi/contract/posts';
import { act, renderHook } from '@testing-library/react-native';

import { applyLocale } from '../locales/i18n';
import { useZodForm } from './useZodForm';

beforeAll(() => applyLocale({ language: 'en', chineseScript: 'simplified' }));

const renderForm = (defaultValues) =>
  renderHook(() => useZodForm(updatePostSchema, { defaultValues })).result.current;

test.each([
  ['blank', '\u3000', 'This is required.'],
  ['too long', '字'.repeat(5001), 'Use at most 5000 characters.'],
])('translates the error of a body that is %s', async (_description, body, expectedMessage) => {
  const form = renderForm({ body });

  await act(form.handleSubmit(jest.fn()));

  expect(form.getFieldState('body').error.message).toBe(expectedMessage);
});

test("shows the server's error for an array element on the array's input", () => {
  const form = renderForm({ tags: ['rent'] });

  act(() => {
    form.showServerErrors({ fields: { 'tags.0': { code: 'too_long', limit: 20 } } });
  });

  expect(form.getFieldState('tags').error.message).toBe('Use at most 20 characters.');
});

test('showServerErrors returns false when the form has none of the fields', () => {
  const form = renderForm({ body: 'text' });

  expect(form.showServerErrors({ fields: { cityId: { code: 'invalid' } } })).toBe(false);
});
