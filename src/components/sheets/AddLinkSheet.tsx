import { getStringAsync } from 'expo-clipboard';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { MAX_URL_LENGTH } from '../../db/model';
import { showErrorToast } from '../../utils/ui/errorMessages';
import { showToast } from '../../utils/ui/showToast';
import { useCloseRoute } from '../../hooks/useCloseRoute';
import { useSaveLink } from '../../hooks/useSaveLink';
import { validateLinkInput } from '../../services/links/validateLinkInput';
import { CategoryField } from '../categories/CategoryField';
import { Button } from '../ui/Button';
import { ChipButton } from '../ui/ChipButton';
import { IconButton } from '../ui/IconButton';
import { Sheet } from '../ui/Sheet';
import { TextField } from '../ui/TextField';

export function AddLinkSheet() {
  const { t } = useTranslation();
  const closeRoute = useCloseRoute();
  const [text, setText] = useState('');
  const [fieldError, setFieldError] = useState<string | null>(null);
  const [categoryId, setCategoryId] = useState<string | null>(null);
  const { submitForm, isSubmitting, errorMessage } = useSaveLink((confirmation) => {
    closeRoute();
    showToast(confirmation);
  });

  function changeText(newText: string) {
    setText(newText);
    setFieldError(null);
  }

  async function pasteText() {
    const clipboardText = await getStringAsync();
    if (clipboardText.trim() === '') setFieldError(t('save.clipboardEmpty'));
    else changeText(clipboardText);
  }

  function handleSave() {
    const link = validateLinkInput(text);
    if (link.status === 'valid') submitForm({ url: link.url, title: link.title, categoryId });
    else setFieldError(t(`save.linkErrors.${link.status}`, { maxLength: MAX_URL_LENGTH }));
  }

  const fieldAction =
    text === '' ? (
      <ChipButton text={t('save.paste')} color="accent" onPress={() => void pasteText().catch(showErrorToast)} />
    ) : (
      <IconButton icon="close-circle" color="textMuted" label={t('save.clearLink')} onPress={() => changeText('')} />
    );

  return (
    <Sheet
      title={t('save.addLink')}
      dismissal={text.trim() === '' ? 'allow' : 'confirm'}
      errorMessage={errorMessage}
      footer={<Button label={t('common.save')} isBusy={isSubmitting} onPress={handleSave} />}
    >
      <TextField
        label={t('save.link')}
        placeholder={t('save.linkPlaceholder')}
        icon="link"
        value={text}
        onChangeText={changeText}
        onSubmitEditing={handleSave}
        errorMessage={fieldError}
        trailing={fieldAction}
        inputMode="url"
        returnKeyType="done"
        autoCapitalize="none"
        autoCorrect={false}
        autoFocus
      />
      <CategoryField categoryId={categoryId} onChange={setCategoryId} />
    </Sheet>
  );
}
