import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Toast, { type ToastConfig, type ToastConfigParams } from 'react-native-toast-message';
import { TOAST_TYPE, type ToastContent } from '../../utils/ui/showToast';
import { useScreenLayout } from '../../hooks/useScreenLayout';
import { AppText } from './AppText';
import { FloatingPill } from './FloatingPill';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

const TONE_ICONS = {
  success: { name: 'checkmark-circle', color: 'success' },
  info: { name: 'information-circle', color: 'accent' },
  error: { name: 'alert-circle', color: 'danger' },
} as const;

function ToastPill({ message, tone = 'success', onUndo }: ToastContent) {
  const { t } = useTranslation();
  const { sideOffset } = useScreenLayout();

  function handleUndo() {
    Toast.hide();
    onUndo?.();
  }

  return (
    <View style={[styles.container, { paddingHorizontal: sideOffset }]}>
      <FloatingPill>
        <View className="flex-1 flex-row items-center gap-2.5 px-4 py-2">
          <Icon {...TONE_ICONS[tone]} size={20} />
          <AppText variant="chip" className="flex-1">
            {message}
          </AppText>
        </View>
        {onUndo && (
          <Touchable label={t('common.undo')} onPress={handleUndo} className="min-h-11 justify-center px-4">
            <AppText variant="chip" color="accent">
              {t('common.undo')}
            </AppText>
          </Touchable>
        )}
      </FloatingPill>
    </View>
  );
}

const TOAST_CONFIG: ToastConfig = {
  // The library keeps a hidden toast mounted, where a screen reader could still activate Undo.
  [TOAST_TYPE]: ({ props, isVisible }: ToastConfigParams<ToastContent>) => isVisible && <ToastPill {...props} />,
};

export function ToastHost() {
  const { contentPadding } = useScreenLayout();
  return (
    <Toast config={TOAST_CONFIG} type={TOAST_TYPE} position="bottom" bottomOffset={contentPadding.paddingBottom} />
  );
}

const styles = StyleSheet.create({ container: { width: '100%', pointerEvents: 'box-none' } });
