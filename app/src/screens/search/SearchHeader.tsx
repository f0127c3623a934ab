import { LIMITS } from '@drehpunkt/domain';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { IconButton } from '../../components/controls/IconButton';
import { SearchField } from '../../components/forms/SearchField';
import { Column } from '../../components/layout/Column';
import { Row } from '../../components/layout/Row';
import { SPACING } from '../../theme';

interface SearchHeaderProps {
  text: string;
  onChangeText: (text: string) => void;
  onBack: () => void;
}

export function SearchHeader({ text, onChangeText, onBack }: SearchHeaderProps): ReactNode {
  const { t } = useTranslation();

  return (
    <Row gap="sm" style={styles.header}>
      <IconButton icon={ChevronLeft} label={t('common.actions.back')} onPress={onBack} />
      <Column isFlexible>
        <SearchField
          label={t('search.label')}
          placeholder={t('map.search')}
          value={text}
          onChangeText={onChangeText}
          maxLength={LIMITS.textLength}
          autoFocus
        />
      </Column>
    </Row>
  );
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: SPACING.screen, paddingVertical: SPACING.sm },
});
