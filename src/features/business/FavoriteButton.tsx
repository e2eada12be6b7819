import { useMutation, useQueryClient } from '@tanstack/react-query';
import Heart from 'lucide-react-native/icons/heart';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { StyleProp, ViewStyle } from 'react-native';
import { useIconButtonStyles } from '@/components/IconButton';
import { showToast } from '@/components/toast-store';
import { Touchable } from '@/components/Touchable';
import { useIsOnline } from '@/hooks/use-is-online';
import {
  addFavorite,
  removeFavorite,
  type Business,
} from '@/services/api/generated';
import { useAppTheme } from '@/theme/theme';

interface FavoriteButtonProps {
  business: Pick<Business, 'id' | 'name' | 'isFavorite'>;
  style?: StyleProp<ViewStyle>;
}

export function FavoriteButton({
  business,
  style,
}: FavoriteButtonProps): ReactNode {
  const styles = useIconButtonStyles();
  const { palette } = useAppTheme();
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const queryClient = useQueryClient();
  const { mutate, variables, isPending } = useMutation({
    mutationFn: (isFavorite: boolean) =>
      (isFavorite ? addFavorite : removeFavorite)({
        path: { businessId: business.id },
      }),
    onSuccess: (_reply, isFavorite) =>
      showToast(
        t(isFavorite ? 'business.favorite.added' : 'business.favorite.removed'),
      ),
    // Stays pending until the refetch that follows every mutation has finished.
    onSettled: () =>
      queryClient.invalidateQueries(undefined, { cancelRefetch: false }),
  });
  const isFavorite = isPending ? variables : business.isFavorite;

  const heartColor = palette.tones.red.strong;
  const outlineColor = isOnline ? palette.text : palette.borderStrong;
  return (
    <Touchable
      role="checkbox"
      aria-label={t('business.favorite.label', { name: business.name })}
      aria-checked={isFavorite}
      disabled={!isOnline || isPending}
      onPress={() => mutate(!isFavorite)}
      style={[styles.button, styles.surface, style]}
    >
      <Heart
        size={22}
        color={isFavorite ? heartColor : outlineColor}
        fill={isFavorite ? heartColor : 'none'}
      />
    </Touchable>
  );
}
