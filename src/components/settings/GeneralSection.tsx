import { useTranslation } from 'react-i18next';
import { openSystemSettings } from '../../utils/ui/openSystemSettings';
import { useServices } from '../../hooks/useServices';
import { DisclosureRow } from '../ui/DisclosureRow';
import { Icon } from '../ui/Icon';
import { IconTile } from '../ui/IconTile';
import { Row } from '../ui/Row';
import { RowGroup } from '../ui/RowGroup';
import { Section } from '../ui/Section';

export function GeneralSection() {
  const { t } = useTranslation();
  const { appVersion } = useServices().device;
  return (
    <Section title={t('settings.general')}>
      <RowGroup>
        <DisclosureRow
          leading={<IconTile icon="language" />}
          title={t('settings.language')}
          value={t('settings.languageValue')}
          trailing={<Icon name="open-outline" size={18} />}
          onPress={openSystemSettings}
        />
        <Row
          leading={<IconTile icon="shield-checkmark" />}
          title={t('settings.privacy')}
          description={t('settings.privacyStatement')}
        />
        <Row
          leading={<IconTile icon="moon" />}
          title={t('common.appName')}
          value={t('settings.version', { version: appVersion })}
        />
      </RowGroup>
    </Section>
  );
}
