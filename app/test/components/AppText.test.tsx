import { render, screen } from '@testing-library/react-native';
import { I18nManager, Platform } from 'react-native';
import { AppText } from '../../src/components/display/AppText';
import { UserText } from '../../src/components/display/UserText';
import { ThemeProvider } from '../../src/theme';

function renderInArabic(element) {
  jest.replaceProperty(I18nManager, 'isRTL', true);
  render(
    <ThemeProvider colorScheme="light" language="ar">
      {element}
    </ThemeProvider>,
  );
}

it('starts text in an Arabic layout with a right-to-left mark on Android only', () => {
  renderInArabic(<AppText>Kanal Grill</AppText>);

  expect(screen.root).toHaveTextContent(Platform.select({ ios: 'Kanal Grill', android: '\u200FKanal Grill' }));
});

it('adds no direction mark to user text', () => {
  renderInArabic(<UserText>Dürüm für 5 €</UserText>);

  expect(screen.root).toHaveTextContent('Dürüm für 5 €');
});

it('sets Turkish letters in the Latin font in a Hindi layout', () => {
  render(
    <ThemeProvider colorScheme="light" language="hi">
      <AppText>Paşa Döner</AppText>
    </ThemeProvider>,
  );

  expect(screen.getByText('ş')).toHaveStyle({ fontFamily: 'PlusJakartaSans_400Regular' });
});
