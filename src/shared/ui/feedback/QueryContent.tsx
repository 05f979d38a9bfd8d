import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../theme/tokens';
import { EmptyState } from './EmptyState';
import { Skeleton } from './Skeleton';

const DEFAULT_SKELETON = <Skeleton height={160} />;

type QueryContentProps<Data> = {
  /** The result of `useQuery` or `useInfiniteQuery`. */
  query: { data: Data | undefined; isError: boolean; refetch: () => unknown };
  skeleton?: ReactNode;
  children: (data: Data) => ReactNode;
};

/** A failed refetch shows the error too, because stale data could show a taken dose as due. */
export const QueryContent = <Data,>({
  query,
  skeleton = DEFAULT_SKELETON,
  children,
}: QueryContentProps<Data>) => {
  const { t } = useTranslation();

  if (query.isError) {
    return (
      <EmptyState
        icon={CircleAlert}
        title={t('loadError.title')}
        text={t('loadError.text')}
        action={{ label: t('retry'), onPress: query.refetch }}
      />
    );
  }
  if (query.data === undefined) {
    return (
      <View accessible role="progressbar" aria-label={t('loading')} style={styles.skeleton}>
        {skeleton}
      </View>
    );
  }
  return children(query.data);
};

const styles = StyleSheet.create({
  skeleton: { gap: spacing.lg },
});
