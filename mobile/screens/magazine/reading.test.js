import { buildAppLink } from '@guzhi/contract/links';
import { buildImageMarkdown } from '@guzhi/contract/markdown';
import { buildArticle, buildDraft } from '@guzhi/dev/fakeServer/articleFactories';
import { createFakeServer } from '@guzhi/dev/fakeServer/createFakeServer';
import { buildImage } from '@guzhi/dev/fakeServer/mediaFactories';
import { fireEventAsync, screen } from '@testing-library/react-native';

import { renderScreen } from '../../test/renderApp';
import { pressButton } from '../../test/sessionSteps';

const openArticle = async (fields, otherArticles = []) => {
  const article = buildArticle(fields);
  const server = createFakeServer({ records: { articles: [article, ...otherArticles] } });
  const { adapters } = await renderScreen('Article', { server, params: { id: article.id } });
  return { article, adapters };
};

const selectTab = async (name) => fireEventAsync.press(await screen.findByRole('tab', { name }));

describe('Magazine', () => {
  test.each(['Home', 'Magazine'])('opens an article from %s', async (routeName) => {
    const server = createFakeServer({
      records: { articles: [buildArticle({ bodyEn: 'Full text' })] },
    });
    await renderScreen(routeName, { server });

    await pressButton(/Winter guide/);

    expect(await screen.findByText('Full text')).toBeOnTheScreen();
  });

  test('has no desk button for a member', async () => {
    await renderScreen('Magazine');

    expect(await screen.findByText('The first story is on its way')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: "Editor's desk" })).toBeNull();
  });

  test('filters the desk by the selected counter', async () => {
    const articles = [buildArticle(), buildDraft({ titleEn: 'Unfinished' })];
    await renderScreen('Magazine', {
      server: createFakeServer({ user: { role: 'editor' }, records: { articles } }),
    });
    await pressButton("Editor's desk");
    await screen.findByText('Unfinished');

    await selectTab(/Published/);

    expect(await screen.findByText('Winter guide')).toBeOnTheScreen();
    expect(screen.queryByText('Unfinished')).toBeNull();
  });

  test.each([
    ['https://example.com/guide', 'Ready to publish'],
    ['', 'Needs English'],
  ])('labels a draft with bodyEn %j as %j on the desk', async (bodyEn, expectedLabel) => {
    const articles = [buildDraft({ bodyEn, excerptEn: '' })];

    await renderScreen('EditorDashboard', {
      server: createFakeServer({ user: { role: 'editor' }, records: { articles } }),
    });

    expect(await screen.findByText(expectedLabel)).toBeOnTheScreen();
  });
});

describe('Article', () => {
  test('switches title and body with the language toggle', async () => {
    await openArticle();

    await selectTab('中文');

    expect(await screen.findByText('记得买雪靴。')).toBeOnTheScreen();
    expect(screen.getByRole('heading', { name: '过冬指南' })).toBeOnTheScreen();
  });

  test('renders raw HTML and a javascript: link as text', async () => {
    await openArticle({ bodyEn: '<b>bold</b> [label](javascript:void)' });

    expect(await screen.findByText('<b>bold</b> label')).toBeOnTheScreen();
    expect(screen.queryByRole('link')).toBeNull();
  });

  test('renders an uploaded image and no external image', async () => {
    const image = buildImage();
    await openArticle({
      bodyEn: `${buildImageMarkdown(image.id)} ![](https://example.com/a.png)`,
      images: [image],
    });

    expect(await screen.findAllByRole('button', { name: /View photo/ })).toHaveLength(1);
    expect(screen.getByText("This image isn't available.")).toBeOnTheScreen();
  });

  test('repeats the headers for each row of a wide table', async () => {
    await openArticle({ bodyEn: 'Area|Rent|Transit|Food\n-|-|-|-\na|b|c|d\ne|f|g|h' });

    expect(await screen.findAllByText('Rent')).toHaveLength(2);
  });

  test('opens the target of a preview card', async () => {
    const linkedArticle = buildArticle({ bodyEn: 'Linked text' });
    const target = { type: 'article', id: linkedArticle.id };
    const url = buildAppLink(target);
    const preview = { ...target, url, language: 'en', isAvailable: true, title: 'Linked title' };
    await openArticle({ bodyEn: url, linkPreviews: [preview] }, [linkedArticle]);

    await pressButton(/Linked title/);

    expect(await screen.findByText('Linked text')).toBeOnTheScreen();
  });

  test('shares its public link', async () => {
    const { article, adapters } = await openArticle();

    await pressButton('Share');
    await pressButton('Share to…');

    expect(adapters.shareSheet.shareLink).toHaveBeenCalledWith({
      title: 'Winter guide',
      url: `${adapters.transport.apiUrl}/share/article/${article.id}`,
    });
  });
});
