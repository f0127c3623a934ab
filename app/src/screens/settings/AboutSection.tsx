import type { LucideIcon } from 'lucide-react-native';
import Database from 'lucide-react-native/icons/database';
import HeartHandshake from 'lucide-react-native/icons/heart-handshake';
import Info from 'lucide-react-native/icons/info';
import Lock from 'lucide-react-native/icons/lock';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ListCard } from '../../components/layout/ListCard';
import { ListRow } from '../../components/layout/ListRow';
import { Section } from '../../components/layout/Section';
import { useStackNavigation } from '../../routes';
import type { LegalPage } from './legalPages';

const LEGAL_LINKS: { page: LegalPage; icon: LucideIcon }[] = [
  { page: 'communityRules', icon: HeartHandshake },
  { page: 'privacy', icon: Lock },
  { page: 'imprint', icon: Info },
  { page: 'credits', icon: Database },
];

export function AboutSection(): ReactNode {
  const { t } = useTranslation();
  const navigation = useStackNavigation();

  return (
    <Section variant="overline" title={t('settings.about')}>
      <ListCard>
        {LEGAL_LINKS.map(({ page, icon }) => (
          <ListRow
            key={page}
            icon={icon}
            tone="neutral"
            title={t(`legal.titles.${page}`)}
            onPress={() => navigation.navigate('Legal', { page })}
          />
        ))}
      </ListCard>
    </Section>
  );
}
