import { buildArticle, buildDraft } from '@guzhi/dev/fakeServer/articleFactories';
import { createFakeServer } from '@guzhi/dev/fakeServer/createFakeServer';
import { act, fireEventAsync, screen, waitFor } from '@testing-library/react-native';

import i18n from '../../locales/i18n';
import { navigationRef } from '../../navigation/navigationRef';
import { openEditor, saveAsOtherEditor } from '../../test/articleEditorSteps';
import { readDeviceStorage, waitUntilStored } from '../../test/deviceStorage';
import { renderScreen } from '../../test/renderApp';
import { fillField, pressButton } from '../../test/sessionSteps';

/** The fake server's transport, except that a POST or PATCH waits for `resumeSaves()`. */
const createPausedTransport = ({ transport }) => {
  let resumeSaves;
  const resumption = new Promise((resolve) => (resumeSaves = resolve));
  const axiosAdapter = async (config) => {
    if (['post', 'patch'].includes(config.method)) await resumption;
    return transport.axiosAdapter(config);
  };
  return { transport: { ...transport, axiosAdapter }, resumeSaves };
};

// `waitFor` advances fake timers, so no test waits for the autosave delay in real time.
beforeEach(() => jest.useFakeTimers());

describe('a newer version on the server', () => {
  test('is merged when it changed other fields', async () => {
    const draft = buildDraft();
    await openEditor(draft);
    saveAsOtherEditor(draft, { bodyZh: '对方的正文', cover: null });

    await fillField('English text', 'Local text');

    await waitFor(() =>
      expect(draft).toMatchObject({ bodyEn: 'Local text', bodyZh: '对方的正文', cover: null }),
    );
  });

  test.each([
    [/Mine/, 'Local text'],
    [/Theirs/, 'Remote text'],
    [/Keep both/, 'Local text\n\nRemote text'],
  ])('resolves a conflict with the choice %s', async (name, expectedBody) => {
    const article = buildArticle();
    await openEditor(article);
    saveAsOtherEditor(article, { bodyEn: 'Remote text' });
    await fillField('English text', 'Local text');
    await pressButton('Publish changes');

    await fireEventAsync.press(await screen.findByRole('radio', { name }));
    await pressButton('Continue editing');
    await pressButton('Publish changes');

    await waitFor(() => expect(article).toMatchObject({ bodyEn: expectedBody, version: 3 }));
  });

  test('is no conflict when it is an own save whose response was lost', async () => {
    const article = buildArticle();
    const { server } = await openEditor(article);
    server.failNext(`PATCH /articles/${article.id}`, 'lost_response');
    await fillField('English text', 'First text');
    await pressButton('Publish changes');
    await screen.findByText(i18n.t('errors.codes.timeout'));

    await fillField('English text', 'Second text');
    await pressButton('Publish changes');

    expect(await screen.findByText(/A newer save was merged/)).toBeOnTheScreen();
    expect(screen.getByLabelText('English text')).toHaveDisplayValue('Second text');
  });
});

describe('a draft that another editor deleted', () => {
  test.each(['Back', 'Publish'])('is saved as a new draft on %s', async (buttonName) => {
    const { server } = await openEditor(buildDraft());
    server.records.articles.pop();

    await fillField('English text', 'Local text');
    await pressButton(buttonName);

    await screen.findByText(i18n.t('magazine.editor.recreated'));
    expect(server.records.articles).toMatchObject([{ bodyEn: 'Local text', status: 'draft' }]);
  });

  test('is recreated only once', async () => {
    const { server } = await openEditor(buildDraft());
    server.records.articles.pop();
    await fillField('English text', 'First text');
    await screen.findByText(i18n.t('magazine.editor.recreated'));

    await fillField('English text', 'Second text');

    await waitFor(() => expect(server.records.articles).toMatchObject([{ bodyEn: 'Second text' }]));
  });
});

describe('offline edits in a closed editor', () => {
  const editOfflineAndClose = async (article) => {
    const server = createFakeServer({ user: { role: 'editor' }, records: { articles: [article] } });
    const result = await renderScreen('EditorDashboard', { server });
    await act(async () => navigationRef.navigate('ArticleEditor', { id: article.id }));
    await screen.findByLabelText('English title');
    act(() => result.adapters.network.setOnline(false));
    await fillField('English title', 'Offline title');
    await pressButton('Back');
    await waitUntilStored('Offline title');
    return result;
  };

  const reopenAfterDeletion = async (article) => {
    const { server, unmount } = await editOfflineAndClose(article);
    unmount();
    server.records.articles.pop();
    await renderScreen('EditorDashboard', { server });
    await pressButton(/Offline title/);
    return server;
  };

  test('are listed on the desk', async () => {
    await editOfflineAndClose(buildDraft());

    expect(await screen.findByRole('button', { name: /Offline title/ })).toBeOnTheScreen();
  });

  test('become a new draft after another editor deletes the draft', async () => {
    const server = await reopenAfterDeletion(buildDraft());

    await screen.findByText(i18n.t('magazine.editor.recreated'));

    expect(server.records.articles).toMatchObject([{ titleEn: 'Offline title', status: 'draft' }]);
  });

  test('become a new draft after another editor deletes the published article', async () => {
    const server = await reopenAfterDeletion(buildArticle());

    await pressButton('Publish changes');

    await screen.findByText(i18n.t('magazine.editor.recreated'));
    expect(server.records.articles).toMatchObject([{ titleEn: 'Offline title', status: 'draft' }]);
  });

  test('stay on the device when creating the new draft fails', async () => {
    const server = await reopenAfterDeletion(buildDraft());
    server.failNext('POST /articles', 'timeout');

    await screen.findByText(i18n.t('errors.codes.timeout'));

    expect(await readDeviceStorage()).toContain('Offline title');
  });

  test('leave the list once the server has them', async () => {
    await reopenAfterDeletion(buildDraft());

    await pressButton('Back');

    await screen.findByText(i18n.t('magazine.editor.recreated'));
    await waitFor(() =>
      expect(screen.queryByText('Changes only on this phone')).not.toBeOnTheScreen(),
    );
  });
});

describe('a save that finishes after its editor has closed', () => {
  const openArticle = (id) => act(async () => navigationRef.navigate('ArticleEditor', { id }));

  const editAndClose = async (id, bodyEn) => {
    await openArticle(id);
    await fillField('English text', bodyEn);
    await pressButton('Back');
    await waitUntilStored(bodyEn);
  };

  test.each([
    ['a draft', [buildDraft()]],
    ['a new article', []],
  ])('keeps the input of a reopened editor for %s', async (_description, articles) => {
    const id = articles[0]?.id;
    const server = createFakeServer({ user: { role: 'editor' }, records: { articles } });
    const { transport, resumeSaves } = createPausedTransport(server);
    const { adapters } = await renderScreen('EditorDashboard', { server, adapters: { transport } });
    await editAndClose(id, 'First text');
    act(() => adapters.network.setOnline(false));
    await editAndClose(id, 'Second text');

    resumeSaves();
    await act(() => jest.runOnlyPendingTimersAsync());
    await openArticle(id);

    expect(server.records.articles).toMatchObject([{ bodyEn: 'First text' }]);
    expect(await screen.findByLabelText('English text')).toHaveDisplayValue('Second text');
  });
});
