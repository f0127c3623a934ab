import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { Fragment, useRef, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { Chip } from '../../components/controls/Chip';
import { Icon } from '../../components/display/Icon';
import { Row } from '../../components/layout/Row';
import { SPACING, useTheme } from '../../theme';
import { formatAreaName, type AreaPath } from './areaPath';

interface BreadcrumbProps extends AreaPath {
  onOpenArea: (areaId: string) => void;
}

export function Breadcrumb({ ancestors, current, onOpenArea }: BreadcrumbProps): ReactNode {
  const { t } = useTranslation();
  const { isRtl } = useTheme();
  const scrollRef = useRef<ScrollView>(null);

  // `scrollToEnd` scrolls to the right edge in either layout direction. `scrollTo` clamps `x` to the content.
  function scrollToCurrentArea(contentWidth: number): void {
    scrollRef.current?.scrollTo({ x: isRtl ? -contentWidth : contentWidth, animated: false });
  }

  return (
    <ScrollView
      ref={scrollRef}
      horizontal
      showsHorizontalScrollIndicator={false}
      onContentSizeChange={scrollToCurrentArea}
    >
      <Row role="radiogroup" aria-label={t('prices.levels.label')} gap="xs" style={styles.links}>
        {[...ancestors, current].map((link) => (
          <Fragment key={link.id}>
            <Chip
              role="radio"
              isSelected={link === current}
              label={formatAreaName(t, link)}
              onPress={() => onOpenArea(link.id)}
            />
            {link !== current && <Icon icon={ChevronRight} size={14} color="textMuted" />}
          </Fragment>
        ))}
      </Row>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  links: { paddingStart: SPACING.screen, paddingVertical: SPACING.xs },
});
