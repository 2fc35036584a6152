import { useTranslation } from 'react-i18next';
import { Button } from '../ui/Button';
import { EmptyState } from '../ui/EmptyState';
import { StartupShell } from './StartupShell';

const ICONS = { storage: 'server', storageFull: 'server', newerDatabase: 'arrow-up', unexpected: 'alert' } as const;

export type StartupErrorKind = keyof typeof ICONS;

export function StartupError({ kind, onRetry }: { kind: StartupErrorKind; onRetry: () => void }) {
  const { t } = useTranslation();
  return (
    <StartupShell>
      <EmptyState icon={ICONS[kind]} title={t(`startup.${kind}.title`)} message={t(`startup.${kind}.message`)}>
        <Button label={t('common.retry')} icon="refresh" onPress={onRetry} />
      </EmptyState>
    </StartupShell>
  );
}
