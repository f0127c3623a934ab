import type { ShopSummary } from '@drehpunkt/domain';
import Euro from 'lucide-react-native/icons/euro';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Thumbnail } from '../../components/artwork/Thumbnail';
import { Button } from '../../components/controls/Button';
import { AppText } from '../../components/display/AppText';
import { useFormSheet } from '../../components/forms/useFormSheet';
import { Card } from '../../components/layout/Card';
import { Column } from '../../components/layout/Column';
import { Row } from '../../components/layout/Row';
import { useRequireSignIn } from '../../session/useRequireSignIn';
import { PriceSheet } from './PriceSheet';

export function MissingPriceCard({ shop }: { shop: ShopSummary }): ReactNode {
  const { t } = useTranslation();
  const requireSignIn = useRequireSignIn();
  const sheet = useFormSheet();

  return (
    <Card gap="md">
      <Row gap="md">
        <Thumbnail category="doner" size={56} />
        <Column isFlexible>
          <AppText variant="bodyStrong">{t('facts.price.missingTitle')}</AppText>
          <AppText variant="caption" color="textMuted">
            {t('facts.price.missingMessage')}
          </AppText>
        </Column>
      </Row>
      <Button
        variant="inverse"
        isCompact
        icon={Euro}
        label={t('facts.price.add')}
        onPress={() => requireSignIn(() => sheet.openSheet())}
      />
      <PriceSheet key={sheet.openCount} {...sheet.visibility} shop={shop} />
    </Card>
  );
}
