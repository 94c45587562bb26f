import { buildArticle, buildDraft } from '@guzhi/dev/fakeServer/articleFactories';
import { createFakeServer } from '@guzhi/dev/fakeServer/createFakeServer';
import { buildPickedImage } from '@guzhi/dev/fakeServer/mediaFactories';
import { act, fireEventAsync, screen, waitFor } from '@testing-library/react-native';
import { AxiosError } from 'axios';

import { openEditor, saveAsOtherEditor } from '../../test/articleEditorSteps';
import { waitUntilStored } from '../../test/deviceStorage';
import { renderScreen } from '../../test/renderApp';
import { fillField, pressButton } from '../../test/sessionSteps';

const confirmMenuAction = async (name, question) => {
  await pressButton('More options');
  await pressButton(name);
  await screen.findByText(question);
  await fireEventAsync.press(screen.getAllByRole('button', { name }).at(-1));
};

// `waitFor` advances fake timers, so no test waits for the autosave delay in real time.
beforeEach(() => jest.useFakeTimers());

describe('autosave', () => {
  test('creates one draft and then updates it', async () => {
    const { server } = await openEditor();
    await fillField('English title', 'Title');
    await screen.findByText('Draft saved');

    await fillField('English text', 'Text');
    await pressButton('Back');

    await waitFor(() =>
      expect(server.records.articles).toMatchObject([
        { titleEn: 'Title', bodyEn: 'Text', status: 'draft' },
      ]),
    );
  });

  test('sends offline input after a restart', async () => {
    const draft = buildDraft();
    const { server, adapters, unmount } = await openEditor(draft);
    act(() => adapters.network.setOnline(false));
    await fillField('English text', 'Offline text');
    await waitUntilStored('Offline text');
    unmount();

    await renderScreen('ArticleEditor', { server, params: { id: draft.id } });

    await waitFor(() => expect(draft.bodyEn).toBe('Offline text'));
  });

  test('keeps input typed during a save when the editor closes offline', async () => {
    const draft = buildDraft();
    const server = createFakeServer({ user: { role: 'editor' }, records: { articles: [draft] } });
    let resumeSave;
    const axiosAdapter = async (config) => {
      if (config.method === 'patch' && !resumeSave) {
        await new Promise((resolve) => (resumeSave = resolve));
      }
      return server.transport.axiosAdapter(config);
    };
    const options = {
      server,
      params: { id: draft.id },
      adapters: { transport: { ...server.transport, axiosAdapter } },
    };
    const { adapters, unmount } = await renderScreen('ArticleEditor', options);
    await fillField('English text', 'First text');
    await waitFor(() => expect(resumeSave).toBeDefined());
    await fillField('English text', 'Second text');
    act(() => adapters.network.setOnline(false));
    await pressButton('Back');
    resumeSave();
    await waitUntilStored('"version":2');
    unmount();

    await renderScreen('ArticleEditor', options);

    await waitFor(() => expect(draft.bodyEn).toBe('Second text'));
  });

  test('keeps edits of a published article on the device only', async () => {
    const { server } = await openEditor(buildArticle());

    await fillField('English text', 'Half-typed');
    await pressButton('Back');

    await waitUntilStored('Half-typed');
    expect(server.requests.filter(({ method }) => method === 'PATCH')).toEqual([]);
  });

  test('stops when another editor has published the draft', async () => {
    const draft = buildDraft();
    await openEditor(draft);
    saveAsOtherEditor(draft, { status: 'published', publishedAt: draft.updatedAt });

    await fillField('English text', 'Half-typed');

    expect(await screen.findByText('Changes not published')).toBeOnTheScreen();
    expect(draft.bodyEn).toBe('Buy snow boots.');
  });
});

describe('actions', () => {
  test('shows the missing language and cover instead of publishing', async () => {
    await openEditor(buildDraft({ bodyZh: '', cover: null }));

    await pressButton('Publish');

    expect(await screen.findByLabelText('Chinese text')).toBeOnTheScreen();
    expect(screen.getByText('This is required.')).toBeOnTheScreen();
    expect(screen.getByText('Add a cover before publishing.')).toBeOnTheScreen();
  });

  test("shows the server's error for the body in the other language", async () => {
    const article = buildArticle();
    const server = createFakeServer({ user: { role: 'editor' }, records: { articles: [article] } });
    const fields = { bodyZh: { code: 'image_unavailable', position: 2 } };
    const response = {
      status: 400,
      headers: {},
      data: { error: { code: 'invalid_input', fields } },
    };
    const axiosAdapter = async (config) => {
      if (config.method !== 'patch') return server.transport.axiosAdapter(config);
      throw new AxiosError('Bad Request', AxiosError.ERR_BAD_REQUEST, config, null, response);
    };
    await renderScreen('ArticleEditor', {
      server,
      params: { id: article.id },
      adapters: { transport: { ...server.transport, axiosAdapter } },
    });

    await pressButton('Publish changes');

    expect(await screen.findByText(/^Image 2 in this text/)).toBeOnTheScreen();
  });

  test('previews an inserted image', async () => {
    const { adapters } = await openEditor(buildArticle());
    adapters.mediaPicker.pickImages.mockResolvedValue([buildPickedImage()]);
    await pressButton('Insert image');
    await screen.findByDisplayValue(/media:/);

    await pressButton('Preview');

    expect(await screen.findByRole('button', { name: /View photo/ })).toBeOnTheScreen();
  });

  test('unpublishes after confirmation', async () => {
    const article = buildArticle();
    await openEditor(article);

    await confirmMenuAction('Unpublish', 'Unpublish this article?');

    await waitFor(() => expect(article.status).toBe('draft'));
  });

  test('deletes a draft after confirmation', async () => {
    const { server } = await openEditor(buildDraft());

    await confirmMenuAction('Delete draft', 'Delete this draft?');

    await waitFor(() => expect(server.records.articles).toEqual([]));
  });

  test('restores the published text when changes are discarded', async () => {
    await openEditor(buildArticle());
    await fillField('English text', 'Local text');

    await confirmMenuAction('Discard changes', 'Discard your changes?');

    expect(await screen.findByDisplayValue('Buy snow boots.')).toBeOnTheScreen();
  });
});
