import { useTranslation } from 'react-i18next';
import type { ImportCounts } from '../../services/backup/previewImport';
import { AppText } from '../ui/AppText';
import { IconTile } from '../ui/IconTile';
import { Row } from '../ui/Row';
import { RowGroup } from '../ui/RowGroup';

const ROWS = [
  { field: 'addedArticleCount', icon: 'add-circle' },
  { field: 'updatedArticleCount', icon: 'sync-circle' },
  { field: 'unchangedArticleCount', icon: 'checkmark-circle' },
  { field: 'addedCategoryCount', icon: 'grid' },
] as const;

export function ImportCountRows({ counts }: { counts: ImportCounts }) {
  const { t } = useTranslation();
  return (
    <RowGroup>
      {ROWS.map(({ field, icon }) => (
        <Row
          key={field}
          leading={<IconTile icon={icon} />}
          title={t(`import.counts.${field}`)}
          trailing={
            <AppText variant="cardTitle" color={counts[field] === 0 ? 'textMuted' : 'textPrimary'}>
              {t('common.number', { value: counts[field] })}
            </AppText>
          }
        />
      ))}
    </RowGroup>
  );
}
