import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking, StyleSheet } from 'react-native';
import { TextButton } from '../../components/controls/TextButton';
import { AppText } from '../../components/display/AppText';
import { Card } from '../../components/layout/Card';
import { Screen } from '../../components/layout/Screen';
import { Section } from '../../components/layout/Section';
import { StackHeader } from '../../components/layout/StackHeader';
import { showToast } from '../../components/overlays/toastStore';
import type { StackScreenProps } from '../../routes';
import { useServices } from '../../services/appServices';
import { SPACING } from '../../theme';
import { LEGAL_PAGES, type LegalSection } from './legalPages';

export function LegalScreen({ route }: StackScreenProps<'Legal'>): ReactNode {
  const { t } = useTranslation();
  const { page } = route.params;
  const { showsOperator, sections } = LEGAL_PAGES[page];

  return (
    <Screen header={<StackHeader title={t(`legal.titles.${page}`)} />}>
      <AppText color="textSecondary">{t(`legal.intros.${page}`)}</AppText>
      {showsOperator && <OperatorCard />}
      {sections.map((section) => (
        <SectionCard key={section.name} {...section} />
      ))}
    </Screen>
  );
}

function OperatorCard(): ReactNode {
  const { t } = useTranslation();
  const { name, address, email } = useServices().operator;

  return (
    <Card>
      <Section title={t('legal.operator')}>
        <AppText selectable color="textSecondary">{`${name}\n${address}`}</AppText>
        <ExternalLink label={email} url={`mailto:${email}`} />
      </Section>
    </Card>
  );
}

function SectionCard({ name, website }: LegalSection): ReactNode {
  const { t } = useTranslation();
  const paragraphs = t(`legal.sections.${name}.body`).split('\n');

  return (
    <Card>
      <Section title={t(`legal.sections.${name}.title`)}>
        {paragraphs.map((paragraph) => (
          <AppText key={paragraph} color="textSecondary">
            {paragraph}
          </AppText>
        ))}
        {website ? <ExternalLink label={website} url={`https://${website}`} /> : null}
      </Section>
    </Card>
  );
}

function ExternalLink({ label, url }: { label: string; url: string }): ReactNode {
  const { t } = useTranslation();
  return (
    <TextButton
      label={label}
      onPress={() => Linking.openURL(url).catch(() => showToast(t('legal.linkFailed')))}
      style={styles.link}
    />
  );
}

const styles = StyleSheet.create({
  link: { marginVertical: -SPACING.sm },
});
