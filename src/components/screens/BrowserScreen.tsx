import { useArticleText } from '../../hooks/articleQueries';
import { usePageLoad } from '../../hooks/usePageLoad';
import { BrowserError } from '../browser/BrowserError';
import { BrowserHeader } from '../browser/BrowserHeader';
import { BrowserPage } from '../browser/BrowserPage';
import type { StackRouteProps } from '../navigation/routes';
import { ScreenShell } from '../ui/ScreenShell';

export function BrowserScreen({ navigation, route }: StackRouteProps<'Browser'>) {
  const { articleId, url } = route.params;
  const { status, retryLoad, handleLoadError } = usePageLoad();
  const savedText = useArticleText(articleId);
  const readSavedText = savedText ? () => navigation.navigate('SavedText', { articleId }) : undefined;

  if (status === 'visible') return <BrowserPage url={url} onError={handleLoadError} onReadSavedText={readSavedText} />;
  return (
    <ScreenShell header={<BrowserHeader url={url} />}>
      {(status === 'offline' || status === 'error') && (
        <BrowserError kind={status} url={url} onRetry={retryLoad} onReadSavedText={readSavedText} />
      )}
    </ScreenShell>
  );
}
