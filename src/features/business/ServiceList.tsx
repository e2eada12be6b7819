import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { Row } from '@/components/Row';
import { SectionHeader } from '@/components/SectionHeader';
import type { BookableService, Business } from '@/services/api/generated';
import { createStyleHook } from '@/theme/create-style-hook';
import { spacing } from '@/theme/tokens';
import { formatServiceDuration } from '@/utils/service-duration';
import { formatPriceRange } from './format';

export function ServiceList({ business }: { business: Business }): ReactNode {
  const styles = useStyles();
  const { t } = useTranslation();
  return (
    <View>
      <SectionHeader title={t(`business.services.${business.type}`)} />
      {business.services.map((service) => (
        <Row key={service.id} style={styles.row}>
          <View style={styles.text}>
            <AppText variant="subheading">{service.name}</AppText>
            <ServiceDetails service={service} />
          </View>
          <Button
            variant="tonal"
            isCompact
            requiresConnection
            label={t('common.select')}
            aria-label={t('business.bookService', { name: service.name })}
            onPress={() =>
              router.push(`/book/${business.id}?serviceIds=${service.id}`)
            }
            style={styles.button}
          />
        </Row>
      ))}
    </View>
  );
}

function ServiceDetails({ service }: { service: BookableService }): ReactNode {
  const duration = formatServiceDuration(service);
  return (
    <AppText variant="bodySmall" color="muted">
      {duration ? `${duration} · ` : null}
      <AppText variant="label">{formatPriceRange(service)}</AppText>
    </AppText>
  );
}

const useStyles = createStyleHook(({ palette }) => ({
  row: {
    paddingVertical: spacing.md,
    borderBottomWidth: 1,
    borderColor: palette.border,
  },
  text: { flex: 1 },
  button: { minWidth: 64 },
}));
