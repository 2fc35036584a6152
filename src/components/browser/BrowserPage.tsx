import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { BackHandler, Platform, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useScreenLayout } from '../../hooks/useScreenLayout';
import { useServices } from '../../hooks/useServices';
import type { PageNavigationState, PageViewHandle } from '../../platform/NativeViews';
import { ProgressBar } from '../ui/ProgressBar';
import { ScreenShell } from '../ui/ScreenShell';
import { BrowserHeader } from './BrowserHeader';
import { BrowserToolbar } from './BrowserToolbar';

interface BrowserPageProps {
  url: string;
  onError: () => void;
  onReadSavedText?: () => void;
}

export function BrowserPage({ url, onError, onReadSavedText }: BrowserPageProps) {
  const { t } = useTranslation();
  const { PageView } = useServices().views;
  const insets = useSafeAreaInsets();
  const { paddingTop, paddingBottom } = useScreenLayout().contentPadding;
  const pageViewRef = useRef<PageViewHandle>(null);
  const [page, setPage] = useState<PageNavigationState>({ url, canGoBack: false, canGoForward: false });
  const [progress, setProgress] = useState(0);

  useFocusEffect(
    useCallback(() => {
      if (Platform.OS !== 'android') return;
      const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
        if (page.canGoBack) pageViewRef.current?.goBack();
        return page.canGoBack;
      });
      return () => subscription.remove();
    }, [page.canGoBack]),
  );

  return (
    <ScreenShell
      header={<BrowserHeader url={page.url} onReadSavedText={onReadSavedText} />}
      footer={<BrowserToolbar page={page} pageViewRef={pageViewRef} />}
    >
      {/* The iOS web view moves its own content above the keyboard. */}
      <KeyboardAvoidingView
        behavior="padding"
        enabled={Platform.OS === 'android'}
        style={{
          flex: 1,
          marginTop: paddingTop,
          marginBottom: paddingBottom,
          marginLeft: insets.left,
          marginRight: insets.right,
        }}
      >
        <View className="flex-1 overflow-hidden rounded-2xl bg-surface-elevated">
          <PageView ref={pageViewRef} url={url} onProgress={setProgress} onNavigate={setPage} onError={onError} />
          {progress < 1 && (
            <View className="absolute left-0 right-0 top-0">
              <ProgressBar progress={progress} label={t('common.loading')} height={4} />
            </View>
          )}
        </View>
      </KeyboardAvoidingView>
    </ScreenShell>
  );
}
