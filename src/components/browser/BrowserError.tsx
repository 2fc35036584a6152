import { openURL } from 'expo-linking';
import { useTranslation } from 'react-i18next';
import { showErrorToast } from '../../utils/ui/errorMessages';
import { Button } from '../ui/Button';
import { EmptyState } from '../ui/EmptyState';
import { ScreenScrollView } from '../ui/ScreenScrollView';

interface BrowserErrorProps {
  kind: 'offline' | 'error';
  url: string;
  onRetry: () => void;
  onReadSavedText?: () => void;
}

export function BrowserError({ kind, url, onRetry, onReadSavedText }: BrowserErrorProps) {
  const { t } = useTranslation();
  return (
    <ScreenScrollView>
      <EmptyState
        icon={kind === 'offline' ? 'cloud-offline' : 'alert'}
        title={t(`browser.${kind}.title`)}
        message={t(`browser.${kind}.message`)}
      >
        <Button icon="refresh" label={t('common.retry')} onPress={onRetry} />
        {onReadSavedText && (
          <Button
            variant="secondary"
            icon="reader-outline"
            label={t('browser.readSavedText')}
            onPress={onReadSavedText}
          />
        )}
        {kind === 'error' && (
          <Button
            variant="plain"
            label={t('browser.openExternally')}
            onPress={() => void openURL(url).catch(showErrorToast)}
          />
        )}
      </EmptyState>
    </ScreenScrollView>
  );
}
