import type { LucideIcon } from 'lucide-react-native';
import Euro from 'lucide-react-native/icons/euro';
import MapPin from 'lucide-react-native/icons/map-pin';
import Star from 'lucide-react-native/icons/star';
import Store from 'lucide-react-native/icons/store';
import UserRound from 'lucide-react-native/icons/user-round';
import Users from 'lucide-react-native/icons/users';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/display/AppText';
import { Icon } from '../../components/display/Icon';
import { Card } from '../../components/layout/Card';
import { Column } from '../../components/layout/Column';
import { Row } from '../../components/layout/Row';
import { Section } from '../../components/layout/Section';
import type { ColorName } from '../../theme';

/** Lists what an account deletion removes and what it keeps. */
export function DeletionSummary(): ReactNode {
  const { t } = useTranslation();

  return (
    <>
      <Section variant="overline" title={t('settings.deletion.removed')}>
        <Card gap="sm">
          <SummaryItem icon={UserRound} color="danger" text={t('settings.deletion.items.profile')} />
          <SummaryItem icon={Star} color="danger" text={t('settings.deletion.items.visits')} />
          <SummaryItem icon={Users} color="danger" text={t('settings.deletion.items.friends')} />
          <SummaryItem icon={Store} color="danger" text={t('settings.deletion.items.ownership')} />
        </Card>
      </Section>
      <Section variant="overline" title={t('settings.deletion.kept')}>
        <Card gap="sm">
          <SummaryItem icon={Euro} color="textMuted" text={t('settings.deletion.items.prices')} />
          <SummaryItem icon={MapPin} color="textMuted" text={t('settings.deletion.items.contributions')} />
        </Card>
      </Section>
    </>
  );
}

function SummaryItem({ icon, color, text }: { icon: LucideIcon; color: ColorName; text: string }): ReactNode {
  return (
    <Row gap="md">
      <Icon icon={icon} color={color} />
      <Column isFlexible>
        <AppText>{text}</AppText>
      </Column>
    </Row>
  );
}
