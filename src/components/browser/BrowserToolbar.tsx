import { openURL } from 'expo-linking';
import type { RefObject } from 'react';
import { useTranslation } from 'react-i18next';
import { showErrorToast } from '../../utils/ui/errorMessages';
import { shareLink } from '../../utils/ui/shareLink';
import type { PageNavigationState, PageViewHandle } from '../../platform/NativeViews';
import { FloatingPill } from '../ui/FloatingPill';
import { IconButton } from '../ui/IconButton';

interface BrowserToolbarProps {
  page: PageNavigationState;
  pageViewRef: RefObject<PageViewHandle | null>;
}

export function BrowserToolbar({ page, pageViewRef }: BrowserToolbarProps) {
  const { t } = useTranslation();
  return (
    <FloatingPill className="flex-1 justify-around">
      <IconButton
        icon="chevron-back"
        label={t('browser.previousPage')}
        disabled={!page.canGoBack}
        onPress={() => pageViewRef.current?.goBack()}
      />
      <IconButton
        icon="chevron-forward"
        label={t('browser.nextPage')}
        disabled={!page.canGoForward}
        onPress={() => pageViewRef.current?.goForward()}
      />
      <IconButton icon="refresh" label={t('browser.reload')} onPress={() => pageViewRef.current?.reload()} />
      <IconButton icon="share-outline" label={t('common.share')} onPress={() => shareLink(page.url)} />
      <IconButton
        icon="compass-outline"
        label={t('browser.openExternally')}
        onPress={() => void openURL(page.url).catch(showErrorToast)}
      />
    </FloatingPill>
  );
}
