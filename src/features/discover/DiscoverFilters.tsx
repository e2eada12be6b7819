import Navigation from 'lucide-react-native/icons/navigation';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Chip } from '@/components/Chip';
import { ChipRow } from '@/components/ChipRow';
import type { BusinessType } from '@/services/api/generated';
import type { NearMe } from './use-near-me';

const TYPE_OPTIONS = [undefined, 'barber', 'pitch'] as const;

interface DiscoverFiltersProps {
  type: BusinessType | undefined;
  onTypeChange(type: BusinessType | undefined): void;
  nearMe: NearMe;
}

export function DiscoverFilters({
  type,
  onTypeChange,
  nearMe,
}: DiscoverFiltersProps): ReactNode {
  const { t } = useTranslation();
  return (
    <ChipRow>
      {TYPE_OPTIONS.map((option) => (
        <Chip
          key={option ?? 'all'}
          label={t(
            option ? `common.businessType.${option}` : 'discover.allTypes',
          )}
          isSelected={option === type}
          onPress={() => onTypeChange(option)}
        />
      ))}
      <Chip
        role="checkbox"
        icon={Navigation}
        label={t('discover.nearMe')}
        isSelected={nearMe.origin !== null}
        onPress={nearMe.toggle}
      />
    </ChipRow>
  );
}
