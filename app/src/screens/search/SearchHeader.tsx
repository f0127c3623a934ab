import { LIMITS } from '@drehpunkt/domain';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { IconButton } from '../../components/controls/IconButton';
import { TextField } from '../../components/forms/TextField';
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

  const clearButton = (
    <Column style={styles.clearButton}>
      <IconButton icon={X} variant="plain" label={t('search.clearText')} onPress={() => onChangeText('')} />
    </Column>
  );
  return (
    <Row gap="sm" style={styles.header}>
      <IconButton icon={ChevronLeft} label={t('common.actions.back')} onPress={onBack} />
      <Column isFlexible>
        <TextField
          label={t('search.label')}
          isLabelHidden
          role="searchbox"
          placeholder={t('map.search')}
          icon={Search}
          trailing={text !== '' && clearButton}
          value={text}
          onChangeText={onChangeText}
          maxLength={LIMITS.textLength}
          autoFocus
          autoCorrect={false}
          autoComplete="off"
          enterKeyHint="search"
        />
      </Column>
    </Row>
  );
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: SPACING.screen, paddingVertical: SPACING.sm },
  clearButton: { marginEnd: -SPACING.md },
});
