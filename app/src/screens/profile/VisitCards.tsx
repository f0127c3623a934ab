import type { Visit } from '@drehpunkt/domain';
import EyeOff from 'lucide-react-native/icons/eye-off';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { PhotoFill } from '../../components/artwork/PhotoFill';
import { Thumbnail } from '../../components/artwork/Thumbnail';
import { Touchable } from '../../components/controls/Touchable';
import { AppText } from '../../components/display/AppText';
import { Banner } from '../../components/display/Banner';
import { Stars } from '../../components/display/Stars';
import { Card } from '../../components/layout/Card';
import { Column } from '../../components/layout/Column';
import { Row } from '../../components/layout/Row';
import { SplitRow } from '../../components/layout/SplitRow';
import { LocalPhotoFill } from '../../components/photos/LocalPhotoFill';
import { QueuedVisitStatus } from '../../components/visits/QueuedVisitStatus';
import { useFormatters } from '../../i18n/formatters';
import { useStackNavigation } from '../../routes';
import type { QueuedVisit } from '../../sync/queuedVisit';
import { RADII, SPACING } from '../../theme';

export function StoredVisitCard({ visit }: { visit: Visit }): ReactNode {
  const { t } = useTranslation();
  const [photo] = visit.photos;

  return (
    <Card gap="sm" style={styles.card}>
      <VisitSummary visit={visit} photo={photo && <PhotoFill photoId={photo.id} size="thumbnail" />} />
      {visit.hidden && (
        <Banner tone="danger" icon={EyeOff} title={t('profile.history.hidden')} message={visit.hiddenReason ?? ''} />
      )}
    </Card>
  );
}

export function QueuedVisitCard({ visit }: { visit: QueuedVisit }): ReactNode {
  const [photo] = visit.photos;
  return (
    <Card gap="sm" style={styles.card}>
      <VisitSummary visit={visit} photo={photo && <LocalPhotoFill fileName={photo.fileName} />} />
      <QueuedVisitStatus visit={visit} />
    </Card>
  );
}

interface VisitSummaryProps {
  visit: Visit | QueuedVisit;
  /** Covers the dish artwork. */
  photo: ReactNode;
}

function VisitSummary({ visit, photo }: VisitSummaryProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const { formatDate, formatTime, formatPrice } = useFormatters();
  const { visitedAtMs, priceCents, photos } = visit;

  return (
    <Touchable onPress={() => navigation.navigate('EditVisit', { visitId: visit.id })}>
      <Row gap="md" align="flex-start">
        <View style={styles.picture}>
          <Thumbnail category={visit.dish.category} />
          {photo}
        </View>
        <Column gap="xs" isFlexible>
          <SplitRow>
            <AppText variant="bodyStrong" numberOfLines={2}>
              {visit.shopName}
            </AppText>
            {priceCents !== null && <AppText variant="figure">{formatPrice(priceCents)}</AppText>}
          </SplitRow>
          <Stars stars={visit.stars} />
          <AppText variant="caption" color="textMuted">
            {`${formatDate(visitedAtMs, 'day')} · ${formatTime(visitedAtMs)}`}
            {photos.length > 0 && ` · ${t('profile.photoCount', { count: photos.length })}`}
          </AppText>
        </Column>
      </Row>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: { padding: SPACING.md },
  picture: { borderRadius: RADII.photo, overflow: 'hidden' },
});
