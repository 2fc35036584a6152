import { ActivityIndicator, Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { AppText } from '../../src/components/ui/AppText';
import { ChipButton } from '../../src/components/ui/ChipButton';
import { ChipGroup } from '../../src/components/ui/ChipGroup';
import { ErrorText } from '../../src/components/ui/ErrorText';
import { IconButton } from '../../src/components/ui/IconButton';
import { Section } from '../../src/components/ui/Section';
import { TextField } from '../../src/components/ui/TextField';
import { ThemeRoot } from '../../src/components/ui/ThemeRoot';
import { useTheme } from '../../src/hooks/useTheme';
import type { DevTools } from '../DevTools';
import { useMenuGroups } from './useMenuGroups';

const SHARE_FIELD_LABEL = 'Share any URL or text';

interface DevMenuPanelProps {
  devTools: DevTools;
  onClose: () => void;
}

export function DevMenuPanel({ devTools, onClose }: DevMenuPanelProps) {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const { groups, isBusy, errorMessage, pressItem } = useMenuGroups(devTools, onClose);

  function shareText(text: string): void {
    devTools.shareSource.sendShare({ text, title: null });
    onClose();
  }

  return (
    <View style={StyleSheet.absoluteFill}>
      <ThemeRoot>
        <Pressable aria-hidden style={[StyleSheet.absoluteFill, { backgroundColor: colors.scrim }]} onPress={onClose} />
        <View
          role="dialog"
          aria-label="Dev menu"
          style={[styles.panel, { backgroundColor: colors.surfaceSheet, paddingTop: insets.top }]}
        >
          <View style={styles.header}>
            <AppText variant="sheetTitle" role="heading" style={styles.title}>
              Dev menu
            </AppText>
            {isBusy && <ActivityIndicator color={colors.accent} />}
            <IconButton icon="close" label="Close dev menu" onPress={onClose} />
          </View>
          <ScrollView
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={[styles.content, { paddingBottom: insets.bottom + 24 }]}
          >
            <TextField
              icon="share-outline"
              label={SHARE_FIELD_LABEL}
              placeholder={SHARE_FIELD_LABEL}
              autoCapitalize="none"
              enterKeyHint="send"
              onSubmitEditing={(event) => shareText(event.nativeEvent.text)}
            />
            <ErrorText message={errorMessage} />
            {groups.map(({ title, caption, items }) => (
              <Section key={title} title={title} caption={caption}>
                <ChipGroup>
                  {items.map((item) => (
                    <ChipButton
                      key={item.label}
                      text={item.label}
                      label={`${title}: ${item.label}`}
                      role={item.isSelected === undefined ? 'button' : 'checkbox'}
                      isSelected={item.isSelected}
                      onPress={() => void pressItem(item)}
                    />
                  ))}
                </ChipGroup>
              </Section>
            ))}
          </ScrollView>
        </View>
      </ThemeRoot>
    </View>
  );
}

const styles = StyleSheet.create({
  panel: { flex: 1, alignSelf: 'flex-end', width: '92%', maxWidth: 440 },
  header: { flexDirection: 'row', alignItems: 'center', gap: 8, paddingVertical: 8, paddingRight: 8, paddingLeft: 20 },
  title: { flex: 1 },
  content: { gap: 20, paddingHorizontal: 16 },
});
