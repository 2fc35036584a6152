import { useTranslation } from 'react-i18next';
import { useCloseRoute } from '../../hooks/useCloseRoute';
import { FloatingPill } from '../ui/FloatingPill';
import { IconButton } from '../ui/IconButton';

const ICONS = { back: 'arrow-back', close: 'close' } as const;

export function BackButton({ variant = 'back' }: { variant?: keyof typeof ICONS }) {
  const { t } = useTranslation();
  const closeRoute = useCloseRoute();
  return (
    <FloatingPill>
      <IconButton icon={ICONS[variant]} color="textPrimary" label={t(`common.${variant}`)} onPress={closeRoute} />
    </FloatingPill>
  );
}
