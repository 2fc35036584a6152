import { useNavigation } from '@react-navigation/native';
import { useEffect, useState, type PropsWithChildren, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { useCloseRoute } from '../../hooks/useCloseRoute';
import { MAX_PILL_FONT_SCALE } from '../../theme/layout';
import { AppText } from './AppText';
import { Button } from './Button';
import { ErrorText } from './ErrorText';
import { IconButton } from './IconButton';
import { SheetFrame } from './SheetFrame';

interface SheetProps extends PropsWithChildren {
  title: string;
  headerAction?: ReactNode;
  /** Stays visible while `children` scroll. */
  footer?: ReactNode;
  /** Shown above the footer. */
  errorMessage?: string | null;
  /** The response to the close button, the scrim, a drag and Android's back button. useCloseRoute always closes. */
  dismissal?: 'allow' | 'confirm' | 'block';
}

/** The content of a sheet route. */
export function Sheet({ title, headerAction, footer, errorMessage = null, dismissal = 'allow', children }: SheetProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const closeRoute = useCloseRoute();
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);

  useEffect(
    () =>
      navigation.addListener('beforeRemove', (event) => {
        if (dismissal === 'allow' || event.data.action.type !== 'GO_BACK') return;
        event.preventDefault();
        setIsConfirmingDiscard(dismissal === 'confirm');
      }),
    [navigation, dismissal],
  );

  function dismissSheet() {
    if (navigation.isFocused()) navigation.goBack();
  }

  const header = (
    <View className="min-h-[60px] flex-row items-center pb-2 pl-5 pr-2.5 pt-1">
      <AppText variant="sheetTitle" role="heading" className="flex-1" maxFontSizeMultiplier={MAX_PILL_FONT_SCALE}>
        {title}
      </AppText>
      {headerAction}
      <IconButton
        icon="close"
        label={t('common.close')}
        color="textMuted"
        disabled={dismissal === 'block'}
        onPress={dismissSheet}
      />
    </View>
  );
  const discardPrompt = (
    <>
      <AppText variant="row" role="alert" className="pb-1 text-center">
        {t('common.discardQuestion')}
      </AppText>
      <Button variant="danger" label={t('common.discard')} onPress={closeRoute} />
      <Button variant="secondary" label={t('common.keepEditing')} onPress={() => setIsConfirmingDiscard(false)} />
    </>
  );

  return (
    <SheetFrame header={header} onDismiss={dismissSheet}>
      <ScrollView
        className="grow-0"
        contentContainerClassName="gap-5 px-4 pb-1"
        keyboardShouldPersistTaps="handled"
        alwaysBounceVertical={false}
      >
        {children}
      </ScrollView>
      {footer && (
        <View className="gap-2 px-4 pt-5">
          <ErrorText message={errorMessage} />
          {isConfirmingDiscard ? discardPrompt : footer}
        </View>
      )}
    </SheetFrame>
  );
}
