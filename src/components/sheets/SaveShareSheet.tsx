import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { MAX_URL_LENGTH } from '../../db/model';
import { showToast } from '../../utils/ui/showToast';
import { useCloseRoute } from '../../hooks/useCloseRoute';
import { useSaveLink } from '../../hooks/useSaveLink';
import { useServices } from '../../hooks/useServices';
import { validateLinkInput } from '../../services/links/validateLinkInput';
import { countQueuedShares, removeShare } from '../../store/shareQueueStore';
import { LinkPreview } from '../articles/LinkPreview';
import { CategoryField } from '../categories/CategoryField';
import type { StackRouteProps } from '../navigation/routes';
import { Button } from '../ui/Button';
import { Notice } from '../ui/Notice';
import { Sheet } from '../ui/Sheet';

export function SaveShareSheet({ navigation, route }: StackRouteProps<'SaveShare'>) {
  const { share } = route.params;
  const { t } = useTranslation();
  const closeRoute = useCloseRoute();
  const { returnToSourceApp } = useServices().shareSource;
  const [categoryId, setCategoryId] = useState<string | null>(null);

  useEffect(() => navigation.addListener('beforeRemove', () => removeShare(share.id)), [navigation, share.id]);

  const { submitForm, isSubmitting, errorMessage } = useSaveLink((confirmation) => {
    closeRoute();
    if (returnToSourceApp && countQueuedShares() === 0) returnToSourceApp(confirmation.message);
    else showToast(confirmation);
  });

  const link = validateLinkInput(share.text);
  if (link.status !== 'valid') {
    const hasNoLink = link.status === 'empty' || link.status === 'noLink';
    const message = hasNoLink
      ? t('save.noLinkMessage')
      : t(`save.linkErrors.${link.status}`, { maxLength: MAX_URL_LENGTH });
    return (
      <Sheet
        title={t('save.saveLink')}
        footer={<Button variant="secondary" label={t('common.done')} onPress={closeRoute} />}
      >
        <Notice
          icon="unlink"
          color="warning"
          title={t(hasNoLink ? 'save.noLinkTitle' : 'save.refusedTitle')}
          message={message}
        />
      </Sheet>
    );
  }

  const title = share.title ?? link.title;
  return (
    <Sheet
      title={t('save.saveLink')}
      errorMessage={errorMessage}
      footer={
        <Button
          label={t('common.save')}
          isBusy={isSubmitting}
          onPress={() => submitForm({ url: link.url, title, categoryId })}
        />
      }
    >
      <LinkPreview url={link.url} title={title} />
      <CategoryField categoryId={categoryId} onChange={setCategoryId} />
    </Sheet>
  );
}
