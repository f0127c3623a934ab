import { getQueueItemShop, type QueueItem } from '@drehpunkt/domain';
import Info from 'lucide-react-native/icons/info';
import Shield from 'lucide-react-native/icons/shield';
import Store from 'lucide-react-native/icons/store';
import UserX from 'lucide-react-native/icons/user-x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useNow } from '../../../catalog/useNow';
import { Button } from '../../../components/controls/Button';
import { AppText } from '../../../components/display/AppText';
import { Banner } from '../../../components/display/Banner';
import { Card } from '../../../components/layout/Card';
import { Column } from '../../../components/layout/Column';
import { Row } from '../../../components/layout/Row';
import type { SheetAction } from '../../../components/overlays/ActionSheet';
import { OverflowMenu } from '../../../components/overlays/OverflowMenu';
import { useFormatters } from '../../../i18n/formatters';
import { formatHandle } from '../../../i18n/textFormat';
import { useStackNavigation } from '../../../routes';
import { useCurrentUser } from '../../../session/sessionStore';
import { formatByline } from '../formatByline';
import { createApprovalPrompt, createContentPrompt, createRejectionPrompt, type PromptProps } from '../prompts';
import { describeQueueItem } from './describeQueueItem';

export interface QueueCardProps<Item = QueueItem> extends PromptProps {
  item: Item;
}

interface QueueCardSlots {
  /** A map or photo above the title. */
  media?: ReactNode;
  children: ReactNode;
}

/** The frame of the item under review: its origin and the two decisions. */
export function QueueCard({ media, children, ...props }: QueueCardProps & QueueCardSlots): ReactNode {
  const { t } = useTranslation();
  const { item } = props;
  const { title, details } = describeQueueItem(t, item);
  const age = useFormatters().formatAge(item.createdAtMs, useNow());

  return (
    <Card gap="md">
      {media}
      <Row gap="sm" align="flex-start">
        <Column isFlexible>
          <AppText role="heading" variant="heading">
            {title}
          </AppText>
          <AppText variant="caption" color="textMuted">
            {details}
          </AppText>
          <AppText variant="caption" color="textMuted">
            {formatByline(t, item.handle, age)}
          </AppText>
        </Column>
        <ItemMenu {...props} title={title} />
      </Row>
      {children}
      <DecisionButtons {...props} subject={item.kind === 'report' ? details : title} />
    </Card>
  );
}

function ItemMenu({ item, title, openPrompt }: QueueCardProps & { title: string }): ReactNode {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const shopId = getQueueItemShop(item)?.shopId;
  const handle = formatHandle(item.handle);

  const actions: SheetAction[] = [];
  if (shopId) {
    const onPress = (): void => navigation.navigate('ShopDetail', { shopId });
    actions.push({ icon: Store, label: t('owner.dashboard.viewShop'), onPress });
  }
  if (shopId && item.kind !== 'shop') {
    const onPress = (): void => navigation.navigate('ModerateShop', { shopId });
    actions.push({ icon: Shield, label: t('shop.actions.moderate'), onPress });
  }
  actions.push({
    icon: UserX,
    label: t('admin.suspendUser', { handle }),
    isDestructive: true,
    onPress: () => openPrompt(createContentPrompt('suspend', { kind: 'user', userId: item.userId }, handle)),
  });
  return <OverflowMenu title={title} actions={actions} />;
}

function DecisionButtons({ item, subject, openPrompt }: QueueCardProps & { subject: string }): ReactNode {
  const { t } = useTranslation();
  const user = useCurrentUser();
  if (item.kind === 'claim' && item.userId === user?.id) return <Banner icon={Info} message={t('errors.own-claim')} />;

  return (
    <Row gap="sm" align="stretch" isWrapping>
      {[createRejectionPrompt(item, subject), createApprovalPrompt(item, subject)].map((prompt) => (
        <Button
          key={prompt.action}
          label={t(`admin.actions.${prompt.action}`)}
          variant={prompt.action === 'reject' ? 'secondary' : 'primary'}
          isCompact
          onPress={() => openPrompt(prompt)}
          style={styles.button}
        />
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  button: { flexGrow: 1, minWidth: '45%' },
});
