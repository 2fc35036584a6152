import type { PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { useCloseRoute } from '../../hooks/useCloseRoute';
import { useSubmission } from '../../hooks/useSubmission';
import { Button } from './Button';
import { Sheet } from './Sheet';

interface ConfirmationSheetProps extends PropsWithChildren {
  title: string;
  confirmLabel: string;
  confirmVariant: 'primary' | 'danger';
  /** The sheet closes when this resolves, and shows the cause when it rejects. */
  onConfirm: () => Promise<void>;
}

export function ConfirmationSheet({
  title,
  confirmLabel,
  confirmVariant,
  onConfirm,
  children,
}: ConfirmationSheetProps) {
  const { t } = useTranslation();
  const closeRoute = useCloseRoute();
  const { submitForm, isSubmitting, errorMessage } = useSubmission(async () => {
    await onConfirm();
    closeRoute();
  });

  const footer = (
    <>
      <Button variant={confirmVariant} label={confirmLabel} isBusy={isSubmitting} onPress={() => submitForm()} />
      <Button variant="plain" label={t('common.cancel')} onPress={closeRoute} />
    </>
  );
  return (
    <Sheet title={title} footer={footer} errorMessage={errorMessage}>
      {children}
    </Sheet>
  );
}
