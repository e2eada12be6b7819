import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/AppText';
import { ResourceAvatar } from '@/components/ResourceAvatar';
import { SectionHeader } from '@/components/SectionHeader';
import type { Business } from '@/services/api/generated';
import { spacing } from '@/theme/tokens';

const PICTURE_SIZE = 56;

export function ResourceList({ business }: { business: Business }): ReactNode {
  const { t } = useTranslation();
  return (
    <>
      <SectionHeader title={t(`business.resources.${business.type}`)} />
      <View style={styles.grid}>
        {business.resources.map((resource) => (
          <View key={resource.id} style={styles.resource}>
            <ResourceAvatar
              resource={resource}
              businessType={business.type}
              size={PICTURE_SIZE}
            />
            <AppText
              variant="caption"
              color="secondary"
              isCentered
              numberOfLines={2}
              style={styles.name}
            >
              {resource.name}
            </AppText>
          </View>
        ))}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  grid: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    rowGap: spacing.md,
    marginHorizontal: -spacing.md,
  },
  resource: {
    width: PICTURE_SIZE + 2 * spacing.md,
    alignItems: 'center',
    gap: spacing.xs,
  },
  name: { alignSelf: 'stretch', paddingHorizontal: spacing.xxs },
});
