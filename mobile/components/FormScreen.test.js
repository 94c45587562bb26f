import { createTextSchema } from '@guzhi/contract/text';
import * as z from 'zod';

import { useZodForm } from '../hooks/useZodForm';
import i18n from '../locales/i18n';
import { renderWithProviders } from '../test/renderApp';
import { fillField, pressButton } from '../test/sessionSteps';
import FormScreen from './FormScreen';
import FormTextField from './FormTextField';

const TITLE_ERROR = 'Title, This is required.';
const BODY_ERROR = 'Body, This is required.';

const schema = z.object({
  title: createTextSchema({ max: 10 }),
  body: createTextSchema({ max: 10 }),
});

const TestForm = ({ error }) => {
  const { control, handleSubmit } = useZodForm(schema, { defaultValues: { title: '', body: '' } });

  return (
    <FormScreen submitLabel="Save" onSubmit={handleSubmit(() => {})} error={error}>
      <FormTextField control={control} name="title" label="Title" />
      <FormTextField control={control} name="body" label="Body" />
    </FormScreen>
  );
};

const renderForm = async (props) =>
  (await renderWithProviders(<TestForm {...props} />)).adapters.screenReader;

const listFocusedLabels = ({ moveFocus }) =>
  moveFocus.mock.calls.map(([element]) => element.props['aria-label']);

test('announces each field error with its label', async () => {
  const screenReader = await renderForm();

  await pressButton('Save');

  expect(screenReader.announceText.mock.calls).toEqual([[TITLE_ERROR], [BODY_ERROR]]);
});

test('announces a failed request', async () => {
  const screenReader = await renderForm({ error: { code: 'timeout' } });

  expect(screenReader.announceText.mock.calls).toEqual([[i18n.t('errors.codes.timeout')]]);
});

test('moves the screen-reader focus to the first error on each submission', async () => {
  const screenReader = await renderForm();

  await pressButton('Save');
  await fillField('Title', 'Text');
  await pressButton('Save');

  expect(listFocusedLabels(screenReader)).toEqual([TITLE_ERROR, BODY_ERROR]);
});

test('does not move the screen-reader focus to an error that appears while typing', async () => {
  const screenReader = await renderForm();
  await fillField('Title', 'Text');
  await fillField('Body', 'Text');
  await pressButton('Save');

  await fillField('Title', '');

  expect(screenReader.announceText).toHaveBeenCalledWith(TITLE_ERROR);
  expect(listFocusedLabels(screenReader)).toEqual([]);
});
