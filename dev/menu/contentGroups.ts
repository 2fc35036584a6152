import type { DevTools } from '../DevTools';
import { FAILING_LINKS } from '../samples/failingLinks';
import { SAMPLE_ARTICLES } from '../samples/sampleArticles';
import type { MenuGroup, MenuItem } from './MenuGroup';

export function createLibraryGroup(devTools: DevTools): MenuGroup {
  return {
    title: 'Library',
    caption: 'Add ?storage=memory to the browser’s URL for 10,000 articles.',
    items: [
      { label: 'Load sample library', onPress: devTools.loadSampleLibrary },
      { label: 'Load 10,000 articles', onPress: () => devTools.loadGeneratedLibrary(10_000, 3000) },
      { label: 'Clear library', onPress: devTools.clearLibrary },
      { label: 'Restart app', onPress: devTools.restartApp },
    ],
  };
}

export function createShareGroups({ shareSource }: DevTools): MenuGroup[] {
  function createShareItem(label: string, { url, title }: { url: string; title: string | null }): MenuItem {
    return { label, onPress: () => shareSource.sendShare({ text: url, title }) };
  }

  return [
    {
      title: 'Share a sample article',
      items: SAMPLE_ARTICLES.map((article) => {
        const slug = new URL(article.url).pathname.slice(1);
        return createShareItem(article.language === 'en' ? slug : article.siteName, article);
      }),
    },
    {
      title: 'Share a link that fails',
      items: [
        createShareItem('404', FAILING_LINKS.notFound),
        createShareItem('Sign-in page', FAILING_LINKS.signIn),
        createShareItem('PDF', FAILING_LINKS.pdf),
        createShareItem('Unreachable', FAILING_LINKS.unreachable),
      ],
    },
  ];
}
