import { useTranslation } from 'react-i18next';
import { useServices } from '../../hooks/useServices';
import type { StackRouteProps } from '../navigation/routes';
import { ConfirmationSheet } from '../ui/ConfirmationSheet';
import { Notice } from '../ui/Notice';

export function UnpairDesktopSheet({ route }: StackRouteProps<'UnpairDesktop'>) {
  const { t } = useTranslation();
  const { desktopLink, pipeline } = useServices();

  async function unpairDesktop() {
    await desktopLink.unpairDesktop();
    void pipeline.processPendingArticles('change');
  }

  return (
    <ConfirmationSheet
      title={t('pairing.unpairTitle')}
      confirmLabel={t('pairing.unpair')}
      confirmVariant="danger"
      onConfirm={unpairDesktop}
    >
      <Notice icon="unlink" color="danger" title={route.params.desktopName} message={t('pairing.unpairMessage')} />
    </ConfirmationSheet>
  );
}
