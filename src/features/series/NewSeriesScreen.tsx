import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { CatalogGate } from '@/features/manual-booking/CatalogGate';
import { SeriesForm } from './SeriesForm';

export function NewSeriesScreen(): ReactNode {
  const { t } = useTranslation();
  return (
    <CatalogGate title={t('series.new')}>
      {(catalog) => <SeriesForm catalog={catalog} />}
    </CatalogGate>
  );
}
