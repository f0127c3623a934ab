import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Chip } from '../../components/controls/Chip';
import { Icon } from '../../components/display/Icon';
import { Row } from '../../components/layout/Row';
import { SPACING } from '../../theme';
import { formatAreaName, type AreaPath } from './areaPath';

interface BreadcrumbProps extends AreaPath {
  onOpenArea: (areaId: string) => void;
}

export function Breadcrumb({ ancestors, current, onOpenArea }: BreadcrumbProps): ReactNode {
  const { t } = useTranslation();
  return (
    <Row role="radiogroup" aria-label={t('prices.levels.label')} isFlexible isWrapping style={styles.breadcrumb}>
      {[...ancestors, current].map((link) => (
        <Row key={link.id} gap="xs" style={styles.link}>
          <Chip
            role="radio"
            isSelected={link === current}
            label={formatAreaName(t, link)}
            onPress={() => onOpenArea(link.id)}
          />
          {link !== current && <Icon icon={ChevronRight} size={14} color="textMuted" />}
        </Row>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  breadcrumb: { columnGap: SPACING.xs, rowGap: SPACING.sm, paddingVertical: SPACING.xs },
  link: { maxWidth: '100%' },
});
