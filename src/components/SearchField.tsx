import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { spacing } from '@/theme/tokens';
import { IconButton } from './IconButton';
import { TextField } from './TextField';

interface SearchFieldProps {
  placeholder: string;
  value: string;
  onChangeText(text: string): void;
}

const MAX_SEARCH_LENGTH = 60;

export function SearchField({
  placeholder,
  value,
  onChangeText,
}: SearchFieldProps): ReactNode {
  const { t } = useTranslation();
  return (
    <TextField
      role="searchbox"
      aria-label={placeholder}
      placeholder={placeholder}
      icon={Search}
      value={value}
      onChangeText={onChangeText}
      maxLength={MAX_SEARCH_LENGTH}
      autoCapitalize="none"
      autoCorrect={false}
      enterKeyHint="search"
      trailing={
        value ? (
          <IconButton
            icon={X}
            color="muted"
            label={t('common.clearSearch')}
            onPress={() => onChangeText('')}
            style={{ marginRight: -spacing.sm }}
          />
        ) : null
      }
    />
  );
}
