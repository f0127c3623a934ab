import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { CatalogQuery } from '../../catalog/useCatalog';
import { ErrorBanner } from '../../components/states/ErrorBanner';
import { StaleDataBanner } from '../../components/states/StaleDataBanner';
import { useOverlayStyles } from './useOverlayStyles';

/** States why the shops are missing, or how old the cached ones are. */
export function CatalogBanner({ catalog }: { catalog: CatalogQuery }): ReactNode {
  const overlayStyles = useOverlayStyles();
  if (!catalog.error) return null;
  if (catalog.data) return <StaleDataBanner query={catalog} style={overlayStyles.banner} />;

  return (
    <View style={overlayStyles.row}>
      <ErrorBanner error={catalog.error} onRetry={catalog.refetch} />
    </View>
  );
}
