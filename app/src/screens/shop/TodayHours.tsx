import { getBerlinTime } from '@drehpunkt/domain';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useNow } from '../../catalog/useNow';
import { Touchable } from '../../components/controls/Touchable';
import { AppText } from '../../components/display/AppText';
import { Icon } from '../../components/display/Icon';
import { Card } from '../../components/layout/Card';
import { Row } from '../../components/layout/Row';
import { formatDayHours } from '../../components/shops/formatDayHours';
import { OpenStatusText } from '../../components/shops/OpenStatusText';
import { WeekHours } from '../../components/shops/WeekHours';
import { SIZES, SPACING } from '../../theme';
import { AddFactButton } from './AddFactButton';
import type { ShopDetail } from './useShopDetail';

export function TodayHours({ detail }: { detail: ShopDetail }): ReactNode {
  const { t } = useTranslation();
  const today = getBerlinTime(useNow());
  const [isExpanded, setIsExpanded] = useState(false);
  const { hours } = detail.summary;

  if (hours.intervals.length === 0) {
    return (
      <Row isWrapping style={styles.line}>
        <OpenStatusText hours={hours} />
        <AddFactButton detail={detail} fact="hours" />
      </Row>
    );
  }

  const intervals = hours.closureDays.includes(today.date) ? [] : formatDayHours(hours, today.weekday);
  return (
    <>
      <Touchable
        aria-expanded={isExpanded}
        accessibilityHint={t('shop.hours.expandHint')}
        onPress={() => setIsExpanded(!isExpanded)}
      >
        <Row isWrapping justify="space-between" style={[styles.line, styles.padded]}>
          <OpenStatusText hours={hours} />
          <Row gap="xs" style={styles.today}>
            <AppText variant="caption" color="textSecondary">
              {intervals.length > 0 ? `${t('shop.hours.today')} ` : t('shop.hours.closedToday')}
              <AppText variant="figureSmall">{intervals.join(', ')}</AppText>
            </AppText>
            <Icon icon={isExpanded ? ChevronUp : ChevronDown} size={16} />
          </Row>
        </Row>
      </Touchable>
      {isExpanded && (
        <Card style={styles.week}>
          <WeekHours hours={hours} />
        </Card>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  line: { minHeight: SIZES.touchTarget, alignContent: 'center', columnGap: SPACING.md },
  padded: { paddingVertical: SPACING.sm },
  today: { flexShrink: 1 },
  week: { marginBottom: SPACING.md },
});
