import type { Recommendation } from '@drehpunkt/domain';
import type { LucideIcon } from 'lucide-react-native';
import Banknote from 'lucide-react-native/icons/banknote';
import Coins from 'lucide-react-native/icons/coins';
import Footprints from 'lucide-react-native/icons/footprints';
import Navigation from 'lucide-react-native/icons/navigation';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button } from '../../../components/controls/Button';
import { Touchable } from '../../../components/controls/Touchable';
import { AppText } from '../../../components/display/AppText';
import { Icon } from '../../../components/display/Icon';
import { Card } from '../../../components/layout/Card';
import { Column } from '../../../components/layout/Column';
import { Row } from '../../../components/layout/Row';
import { showErrorToast } from '../../../components/overlays/toastStore';
import { ShopRow } from '../../../components/shops/ShopRow';
import { useServices } from '../../../services/appServices';
import { SPACING, type ColorName } from '../../../theme';
import { useMedianComparison } from '../list/useMedianComparison';

interface RecommendationCardProps {
  recommendation: Recommendation;
  medianCents: number | null;
  isPrimary: boolean;
  onPress: () => void;
}

export function RecommendationCard({
  recommendation,
  medianCents,
  isPrimary,
  onPress,
}: RecommendationCardProps): ReactNode {
  const { t } = useTranslation();
  const { system } = useServices();
  const { shop, walkingMinutes, reasons } = recommendation;

  return (
    <Card gap="sm" style={styles.card}>
      <Touchable onPress={onPress} style={styles.summary}>
        <AppText variant="overline" color="accentText">
          {reasons.map((reason) => t(`recommendations.reasons.${reason}`)).join(' · ')}
        </AppText>
        <ShopRow shop={shop} />
      </Touchable>
      <Row gap="sm" isWrapping>
        <Column style={styles.details}>
          <DetailLine icon={Footprints} text={t('recommendations.walkingTime', { count: walkingMinutes })} />
          {shop.priceCents !== null && medianCents !== null && (
            <MedianLine differenceCents={shop.priceCents - medianCents} />
          )}
          {shop.cardPayment === false && (
            <DetailLine icon={Banknote} text={t('recommendations.cashOnly')} color="danger" />
          )}
        </Column>
        <Button
          label={t('recommendations.directions')}
          icon={Navigation}
          variant={isPrimary ? 'primary' : 'secondary'}
          isCompact
          style={styles.button}
          onPress={() => system.openDirections(shop, shop.name).catch(showErrorToast)}
        />
      </Row>
    </Card>
  );
}

function MedianLine({ differenceCents }: { differenceCents: number }): ReactNode {
  return <DetailLine icon={Coins} text={useMedianComparison(differenceCents)} />;
}

interface DetailLineProps {
  icon: LucideIcon;
  text: string;
  color?: ColorName;
}

function DetailLine({ icon, text, color = 'textSecondary' }: DetailLineProps): ReactNode {
  return (
    <Row gap="sm">
      <Icon icon={icon} size={14} color={color} />
      <AppText variant="caption" color={color}>
        {text}
      </AppText>
    </Row>
  );
}

const styles = StyleSheet.create({
  card: { padding: SPACING.md },
  summary: { gap: SPACING.sm },
  // The details take the spare width of a shared line. On a narrow screen the button wraps and fills its own.
  details: { flexGrow: 100, flexBasis: 160 },
  button: { flexGrow: 1 },
});
