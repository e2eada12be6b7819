import Goal from 'lucide-react-native/icons/goal';
import Scissors from 'lucide-react-native/icons/scissors';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Chip } from '@/components/Chip';
import { ChipRow } from '@/components/ChipRow';
import type { BusinessType } from '@/services/api/generated';

interface TypeFilterProps {
  type: BusinessType | undefined;
  onChange(type: BusinessType | undefined): void;
}

export function TypeFilter({ type, onChange }: TypeFilterProps): ReactNode {
  const { t } = useTranslation();
  return (
    <ChipRow>
      <Chip
        label={t('discover.allTypes')}
        isSelected={type === undefined}
        onPress={() => onChange(undefined)}
      />
      <Chip
        icon={Scissors}
        label={t('common.businessType.barber')}
        isSelected={type === 'barber'}
        onPress={() => onChange('barber')}
      />
      <Chip
        icon={Goal}
        label={t('common.businessType.pitch')}
        isSelected={type === 'pitch'}
        onPress={() => onChange('pitch')}
      />
    </ChipRow>
  );
}
