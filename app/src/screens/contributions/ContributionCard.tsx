import type { ContributionStatus, IssueReport, ShopReference } from '@drehpunkt/domain';
import type { TFunction } from 'i18next';
import type { LucideIcon } from 'lucide-react-native';
import Check from 'lucide-react-native/icons/check';
import Flag from 'lucide-react-native/icons/flag';
import Hourglass from 'lucide-react-native/icons/hourglass';
import MapPinPlus from 'lucide-react-native/icons/map-pin-plus';
import Store from 'lucide-react-native/icons/store';
import Utensils from 'lucide-react-native/icons/utensils';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Contribution } from '../../api/contributions';
import { useNow } from '../../catalog/useNow';
import { CorrectionText } from '../../components/contributions/CorrectionText';
import { Touchable } from '../../components/controls/Touchable';
import { AppText } from '../../components/display/AppText';
import { Icon } from '../../components/display/Icon';
import { Tag } from '../../components/display/Tag';
import type { Tone } from '../../components/display/tones';
import { UserText } from '../../components/display/UserText';
import { Card } from '../../components/layout/Card';
import { Column } from '../../components/layout/Column';
import { Divider } from '../../components/layout/Divider';
import { InsetPanel } from '../../components/layout/InsetPanel';
import { Row } from '../../components/layout/Row';
import { useFormatters, type Formatters } from '../../i18n/formatters';
import { joinDetails } from '../../i18n/textFormat';
import { useStackNavigation } from '../../routes';

const KIND_ICONS: Record<Contribution['kind'], LucideIcon> = {
  shop: MapPinPlus,
  menuItem: Utensils,
  claim: Store,
  report: Flag,
};

const STATUS_TAGS: Record<ContributionStatus, { tone: Tone; icon: LucideIcon }> = {
  pending: { tone: 'accent', icon: Hourglass },
  approved: { tone: 'success', icon: Check },
  rejected: { tone: 'danger', icon: X },
};

interface Summary {
  title: string;
  details: (string | undefined)[];
  /** The shop that a press opens. */
  linkedShop: ShopReference | null;
}

function summarizeContribution(t: TFunction, { formatPrice }: Formatters, item: Contribution): Summary {
  switch (item.kind) {
    case 'shop':
      return {
        title: item.shopName,
        details: [item.street, item.city],
        linkedShop: item.status === 'rejected' ? null : item,
      };
    case 'menuItem':
      return { title: item.name, details: [item.shopName, formatPrice(item.priceCents)], linkedShop: item };
    case 'claim':
      return { title: item.shopName, details: [item.city, t(`owner.roles.${item.role}`)], linkedShop: item };
    case 'report': {
      const { target, shop } = item;
      const isAboutShop = target.kind === 'shop' || target.kind === 'price';
      return {
        title: t(`contributions.issues.${item.issue}`),
        details: [shop?.shopName, isAboutShop ? shop?.city : t(`contributions.targets.${target.kind}`)],
        linkedShop: shop,
      };
    }
  }
}

export function ContributionCard({ contribution }: { contribution: Contribution }): ReactNode {
  const { t } = useTranslation();
  const formatters = useFormatters();
  const navigation = useStackNavigation();
  const { kind, status, reason, createdAtMs } = contribution;
  const { title, details, linkedShop } = summarizeContribution(t, formatters, contribution);
  const age = formatters.formatAge(createdAtMs, useNow());

  const card = (
    <Card gap="sm">
      <Row gap="sm" justify="space-between" isWrapping>
        <Row gap="sm">
          <Icon icon={KIND_ICONS[kind]} size={16} color="accentText" />
          <AppText variant="caption" color="textMuted">
            {t(`contributions.kinds.${kind}`)} · {age}
          </AppText>
        </Row>
        <Tag {...STATUS_TAGS[status]} label={t(`contributions.statuses.${status}`)} />
      </Row>
      <Column>
        <AppText variant="bodyStrong">{title}</AppText>
        <AppText variant="caption" color="textSecondary">
          {joinDetails(details)}
        </AppText>
      </Column>
      {contribution.kind === 'report' && <ReportContent report={contribution} />}
      {reason ? <DecisionReason reason={reason} /> : null}
    </Card>
  );
  if (!linkedShop) return card;
  return <Touchable onPress={() => navigation.navigate('ShopDetail', { shopId: linkedShop.shopId })}>{card}</Touchable>;
}

function ReportContent({ report: { correction, text } }: { report: IssueReport }): ReactNode {
  // The title already says all that a `closed` correction contains.
  const hasValues = correction !== null && correction.kind !== 'closed';
  if (!hasValues && text === '') return null;

  return (
    <InsetPanel>
      {hasValues && <CorrectionText correction={correction} />}
      {text !== '' && (
        <UserText variant="caption" color="textSecondary">
          {text}
        </UserText>
      )}
    </InsetPanel>
  );
}

function DecisionReason({ reason }: { reason: string }): ReactNode {
  const { t } = useTranslation();
  return (
    <>
      <Divider />
      <Column>
        <AppText variant="captionStrong">{t('contributions.list.reason')}</AppText>
        <UserText variant="caption" color="textSecondary">
          {reason}
        </UserText>
      </Column>
    </>
  );
}
