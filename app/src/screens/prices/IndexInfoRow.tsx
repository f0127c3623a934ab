import { LIMITS, MIN_PRICED_SHOP_COUNT } from '@drehpunkt/domain';
import ChartLine from 'lucide-react-native/icons/chart-line';
import Scale from 'lucide-react-native/icons/scale';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Store from 'lucide-react-native/icons/store';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useNow } from '../../catalog/useNow';
import { Button } from '../../components/controls/Button';
import { TextButton } from '../../components/controls/TextButton';
import { AppText } from '../../components/display/AppText';
import { Column } from '../../components/layout/Column';
import { ListRow } from '../../components/layout/ListRow';
import { SplitRow } from '../../components/layout/SplitRow';
import { Sheet } from '../../components/overlays/Sheet';
import { useFormatters } from '../../i18n/formatters';

const METHOD_TOPICS = [
  { key: 'shopPrice', icon: Store },
  { key: 'median', icon: Scale },
  { key: 'trend', icon: ChartLine },
  { key: 'updates', icon: ShieldCheck },
] as const;

const METHOD_VALUES = { days: LIMITS.priceLifetimeDays, minimum: MIN_PRICED_SHOP_COUNT };

/** The age of an area's figures, and the sheet that explains them. */
export function IndexInfoRow({ updatedAtMs }: { updatedAtMs: number | null }): ReactNode {
  const { t } = useTranslation();
  const { formatAge } = useFormatters();
  const now = useNow();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const closeSheet = (): void => setIsSheetOpen(false);

  return (
    <SplitRow>
      {updatedAtMs !== null && (
        <AppText variant="caption" color="textMuted">
          {t('common.dataAge', { age: formatAge(updatedAtMs, now) })}
        </AppText>
      )}
      <TextButton label={t('prices.method.title')} onPress={() => setIsSheetOpen(true)} />
      <Sheet
        isOpen={isSheetOpen}
        onClose={closeSheet}
        title={t('prices.method.title')}
        footer={<Button variant="inverse" label={t('common.actions.done')} onPress={closeSheet} />}
      >
        <Column>
          {METHOD_TOPICS.map(({ key, icon }) => (
            <ListRow
              key={key}
              icon={icon}
              title={t(`prices.method.${key}.title`)}
              subtitle={t(`prices.method.${key}.text`, METHOD_VALUES)}
            />
          ))}
        </Column>
      </Sheet>
    </SplitRow>
  );
}
