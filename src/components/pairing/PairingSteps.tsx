import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useServices } from '../../hooks/useServices';
import { MAX_PILL_FONT_SCALE } from '../../theme/layout';
import { AppText } from '../ui/AppText';
import { Row } from '../ui/Row';
import { RowGroup } from '../ui/RowGroup';
import { Section } from '../ui/Section';
import { DesktopHeading } from './DesktopHeading';

export function PairingSteps() {
  const { t } = useTranslation();
  const { selectDirectory } = useServices().desktopCloud;
  const steps = ['openCompanion', selectDirectory ? 'syncDirectory' : 'signIn', 'scanCode'] as const;

  return (
    <>
      <DesktopHeading title={t('pairing.notPaired')} message={t('pairing.introduction')} />
      <Section title={t('pairing.howToPair')} caption={t('pairing.privacy')}>
        <RowGroup>
          {steps.map((step, index) => (
            <Row
              key={step}
              title={t(`pairing.steps.${step}.title`)}
              description={t(`pairing.steps.${step}.description`)}
              leading={
                <View className="h-8 w-8 items-center justify-center rounded-full bg-accent-tint">
                  <AppText variant="chip" color="accent" maxFontSizeMultiplier={MAX_PILL_FONT_SCALE}>
                    {index + 1}
                  </AppText>
                </View>
              }
            />
          ))}
        </RowGroup>
      </Section>
    </>
  );
}
