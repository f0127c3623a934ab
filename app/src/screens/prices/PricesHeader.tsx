import { createPriceAreaLink, type PriceArea } from '@drehpunkt/domain';
import Share from 'lucide-react-native/icons/share';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { IconButton } from '../../components/controls/IconButton';
import { Row } from '../../components/layout/Row';
import { TabHeader } from '../../components/layout/TabHeader';
import { showErrorToast } from '../../components/overlays/toastStore';
import { useFormatters } from '../../i18n/formatters';
import { useServices } from '../../services/appServices';
import { SPACING } from '../../theme';
import { formatAreaName, type AreaPath } from './areaPath';
import { Breadcrumb } from './Breadcrumb';
import { CitySearch } from './CitySearch';

interface PricesHeaderProps {
  path: AreaPath;
  area: PriceArea | undefined;
  onOpenArea: (areaId: string) => void;
}

export function PricesHeader({ path, area, onOpenArea }: PricesHeaderProps): ReactNode {
  const { t } = useTranslation();
  const { formatPrice } = useFormatters();
  const { system } = useServices();
  const name = formatAreaName(t, path.current);

  function shareArea({ id, priceCents }: PriceArea): void {
    const link = createPriceAreaLink(id);
    const text =
      priceCents === null
        ? t('prices.share.noPrice', { name, link })
        : t('prices.share.price', { name, link, price: formatPrice(priceCents) });
    system.shareText(text).catch(showErrorToast);
  }

  return (
    <>
      <TabHeader overline={t('prices.title')} title={name}>
        {area && <IconButton icon={Share} label={t('common.actions.share')} onPress={() => shareArea(area)} />}
      </TabHeader>
      <Row gap="sm" style={styles.navigation}>
        <Breadcrumb {...path} onOpenArea={onOpenArea} />
        <CitySearch onOpenArea={onOpenArea} />
      </Row>
    </>
  );
}

const styles = StyleSheet.create({
  navigation: { paddingEnd: SPACING.screen, paddingBottom: SPACING.xs },
});
