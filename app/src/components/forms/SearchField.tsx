import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { SPACING } from '../../theme';
import { IconButton } from '../controls/IconButton';
import { Column } from '../layout/Column';
import { TextField, type TextFieldProps } from './TextField';

interface SearchFieldProps extends TextFieldProps {
  onChangeText: (text: string) => void;
}

export function SearchField(fieldProps: SearchFieldProps): ReactNode {
  const { t } = useTranslation();
  const clearButton = (
    <Column style={styles.clearButton}>
      <IconButton icon={X} variant="plain" label={t('search.clearText')} onPress={() => fieldProps.onChangeText('')} />
    </Column>
  );

  return (
    <TextField
      role="searchbox"
      icon={Search}
      isLabelHidden
      placeholder={fieldProps.label}
      trailing={fieldProps.value !== '' && clearButton}
      autoCorrect={false}
      autoComplete="off"
      enterKeyHint="search"
      {...fieldProps}
    />
  );
}

const styles = StyleSheet.create({
  clearButton: { marginEnd: -SPACING.md },
});
