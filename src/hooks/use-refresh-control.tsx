import { onlineManager } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';
import { RefreshControl, type RefreshControlProps } from 'react-native';
import { useAppTheme } from '@/theme/theme';

/** A pull-to-refresh control that spins only for the user's own pull. */
export function useRefreshControl(
  refetch?: () => Promise<unknown>,
  progressViewOffset?: number,
): ReactElement<RefreshControlProps> | undefined {
  const { palette } = useAppTheme();
  const [isRefreshing, setIsRefreshing] = useState(false);
  if (!refetch) return undefined;

  const handleRefresh = (): void => {
    setIsRefreshing(true);
    void refetch().finally(() => setIsRefreshing(false));
  };
  return (
    <RefreshControl
      refreshing={isRefreshing && onlineManager.isOnline()}
      onRefresh={handleRefresh}
      progressViewOffset={progressViewOffset}
      tintColor={palette.accent}
      colors={[palette.accent]}
      progressBackgroundColor={palette.surface}
    />
  );
}
