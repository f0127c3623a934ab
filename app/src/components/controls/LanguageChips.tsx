import { LANGUAGES, type Language } from '@drehpunkt/domain';
import type { ReactNode } from 'react';
import { LANGUAGE_NAMES } from '../../i18n/languageNames';
import { ThemeProvider, useTheme } from '../../theme';
import { Row } from '../layout/Row';
import { Chip } from './Chip';

/** Each chip has the theme of its own language, and with it the font for that script. */
export function LanguageChips({ onChange }: { onChange: (language: Language) => void }): ReactNode {
  const { colorScheme, language: currentLanguage } = useTheme();

  return (
    <Row role="radiogroup" gap="sm" isWrapping>
      {LANGUAGES.map((language) => (
        <ThemeProvider key={language} colorScheme={colorScheme} language={language}>
          <Chip
            role="radio"
            label={LANGUAGE_NAMES[language]}
            isSelected={language === currentLanguage}
            onPress={() => onChange(language)}
          />
        </ThemeProvider>
      ))}
    </Row>
  );
}
