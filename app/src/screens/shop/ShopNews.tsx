import Flag from 'lucide-react-native/icons/flag';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useLatestNews } from '../../api/shopPosts';
import { IconButton } from '../../components/controls/IconButton';
import { AppText } from '../../components/display/AppText';
import { UserText } from '../../components/display/UserText';
import { Card } from '../../components/layout/Card';
import { Column } from '../../components/layout/Column';
import { Row } from '../../components/layout/Row';
import { Section } from '../../components/layout/Section';
import { useOpenIssueReport } from '../../components/shops/useOpenIssueReport';
import { useFormatters } from '../../i18n/formatters';

export function ShopNews({ shopId }: { shopId: string }): ReactNode {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const openIssueReport = useOpenIssueReport();
  const { data: posts = [] } = useLatestNews(shopId);
  if (posts.length === 0) return null;

  return (
    <Section title={t('shop.info.news')}>
      {posts.map((post) => (
        <Card key={post.id}>
          <Row gap="sm" align="flex-start">
            <Column isFlexible gap="xs">
              <AppText variant="caption" color="textMuted">
                {formatDate(post.createdAtMs, 'date')}
              </AppText>
              <UserText>{post.body}</UserText>
            </Column>
            <IconButton
              icon={Flag}
              variant="plain"
              color="textMuted"
              label={t('shop.report.newsPost')}
              onPress={() => openIssueReport({ kind: 'newsPost', shopId, newsPostId: post.id })}
            />
          </Row>
        </Card>
      ))}
    </Section>
  );
}
