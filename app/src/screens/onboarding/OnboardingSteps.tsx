import Euro from 'lucide-react-native/icons/euro';
import Footprints from 'lucide-react-native/icons/footprints';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { LanguageChips } from '../../components/controls/LanguageChips';
import { AppText } from '../../components/display/AppText';
import { HighlightedText } from '../../components/display/HighlightedText';
import { Column } from '../../components/layout/Column';
import { ListRow } from '../../components/layout/ListRow';
import { useIsNarrowWindow } from '../../components/layout/useIsNarrowWindow';
import { useSettingsStore } from '../../session/settingsStore';

function Headline({ text, highlight }: { text: string; highlight: string }): ReactNode {
  const variant = useIsNarrowWindow() ? 'title' : 'display';

  return (
    <Column accessible role="heading" align="flex-start">
      <AppText variant={variant}>{text}</AppText>
      <HighlightedText variant={variant}>{highlight}</HighlightedText>
    </Column>
  );
}

export function LanguageStep(): ReactNode {
  const { t } = useTranslation();

  return (
    <>
      <Headline text={t('onboarding.language.title')} highlight={t('onboarding.language.highlight')} />
      <AppText color="textSecondary">{t('onboarding.language.message')}</AppText>
      <LanguageChips onChange={(language) => useSettingsStore.setState({ language })} />
    </>
  );
}

export function LocationStep(): ReactNode {
  const { t } = useTranslation();
  return (
    <>
      <Headline text={t('onboarding.location.title')} highlight={t('onboarding.location.highlight')} />
      <Column>
        <ListRow icon={Footprints} title={t('onboarding.location.distance')} />
        <ListRow icon={Euro} title={t('onboarding.location.prices')} />
        <ListRow icon={ShieldCheck} title={t('onboarding.location.privacy')} />
      </Column>
    </>
  );
}

export function PermissionStep(): ReactNode {
  const { t } = useTranslation();
  return (
    <>
      <Headline text={t('onboarding.permission.title')} highlight={t('onboarding.permission.highlight')} />
      <AppText color="textSecondary">{t('onboarding.permission.message')}</AppText>
    </>
  );
}
