import { useTranslation } from 'react-i18next';
import { useSummarizerStatus } from '../../hooks/useSummarizerStatus';
import { Card } from '../ui/Card';
import { IconTile } from '../ui/IconTile';
import { Row } from '../ui/Row';
import { Section } from '../ui/Section';

const STATUS_COLORS = {
  available: 'success',
  notReady: 'accent',
  turnedOff: 'warning',
  unsupported: 'textMuted',
} as const;

export function SummarizerSection() {
  const { t } = useTranslation();
  const status = useSummarizerStatus();
  return (
    <Section title={t('settings.summaries')} caption={status && t(`settings.aiStatuses.${status}.explanation`)}>
      <Card accessible>
        <Row
          leading={<IconTile icon="sparkles" />}
          title={t('settings.onDeviceAi')}
          value={status && t(`settings.aiStatuses.${status}.name`)}
          valueColor={status && STATUS_COLORS[status]}
        />
      </Card>
    </Section>
  );
}
