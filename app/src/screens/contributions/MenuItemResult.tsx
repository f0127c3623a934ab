import type { SubmitMenuItemRequest } from '@drehpunkt/domain';
import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Thumbnail } from '../../components/artwork/Thumbnail';
import { Button } from '../../components/controls/Button';
import { AppText } from '../../components/display/AppText';
import { ListCard } from '../../components/layout/ListCard';
import { ListRow } from '../../components/layout/ListRow';
import { Screen } from '../../components/layout/Screen';
import { EmptyState } from '../../components/states/EmptyState';
import { useFormatters } from '../../i18n/formatters';
import { useStackNavigation } from '../../routes';

interface MenuItemResultProps {
  item: SubmitMenuItemRequest;
  onReportAnother: () => void;
}

export function MenuItemResult({ item, onReportAnother }: MenuItemResultProps): ReactNode {
  const { t } = useTranslation();
  const { formatPrice } = useFormatters();
  const navigation = useStackNavigation();

  const footer = (
    <>
      <Button label={t('contributions.menuItem.another')} onPress={onReportAnother} />
      <Button variant="plain" label={t('common.actions.done')} onPress={navigation.goBack} />
    </>
  );
  return (
    <Screen footer={footer}>
      <EmptyState
        artwork={item.category}
        icon={Check}
        title={t('contributions.menuItem.sentTitle')}
        message={t('contributions.menuItem.sentMessage')}
      >
        <ListCard>
          <ListRow
            leading={<Thumbnail category={item.category} size={48} />}
            title={item.name}
            subtitle={t(`common.meats.${item.meat}`)}
            trailing={<AppText variant="figure">{formatPrice(item.priceCents)}</AppText>}
          />
        </ListCard>
      </EmptyState>
    </Screen>
  );
}
