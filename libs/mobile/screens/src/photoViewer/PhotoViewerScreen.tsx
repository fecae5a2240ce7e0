import { getItemName, resolveImagePath, useServices } from '@snipstow/core';
import { useItemDetailQuery } from '@snipstow/feature-items';
import { EmptyState, HeaderBar, IconButton, Screen, ThemeProvider } from '@snipstow/ui';
import ImageOff from 'lucide-react-native/icons/image-off';
import X from 'lucide-react-native/icons/x';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StatusBar } from 'react-native';
import { QueryBoundary } from '../components/QueryBoundary';
import type { RootScreenProps } from '../navigation/routes';
import { ZoomableImage } from './ZoomableImage';

export function PhotoViewerScreen({
  navigation,
  route,
}: RootScreenProps<'PhotoViewer'>): React.JSX.Element {
  const { t } = useTranslation();
  const { fileStore } = useServices();
  const itemQuery = useItemDetailQuery(route.params.itemId);
  const [hasLoadFailed, setHasLoadFailed] = useState(false);

  return (
    <ThemeProvider colorScheme="dark">
      <StatusBar barStyle="light-content" />
      <Screen>
        <HeaderBar
          title={itemQuery.data ? getItemName(t, itemQuery.data) : undefined}
          leading={
            <IconButton icon={X} label={t('common.close')} onPress={() => navigation.goBack()} />
          }
        />
        <QueryBoundary query={itemQuery} skeleton={null}>
          {(item) =>
            item === null || item.photoPath === null || hasLoadFailed ? (
              <EmptyState
                icon={ImageOff}
                title={t('items.photo.missingTitle')}
                message={t('items.photo.missingMessage')}
              />
            ) : (
              <ZoomableImage
                uri={fileStore.getUri(resolveImagePath(fileStore, item.photoPath))}
                description={t('items.photo.description', { name: getItemName(t, item) })}
                onError={() => setHasLoadFailed(true)}
              />
            )
          }
        </QueryBoundary>
      </Screen>
    </ThemeProvider>
  );
}
