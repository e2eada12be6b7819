import { getName, registerLocale } from 'i18n-iso-countries/index';
import en from 'i18n-iso-countries/langs/en.json';
import tr from 'i18n-iso-countries/langs/tr.json';
import {
  getCountries,
  getCountryCallingCode,
  type CountryCode,
} from 'libphonenumber-js/min';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { matchesSearch } from '@/utils/text';
import { AppText } from './AppText';
import { ChoiceRow } from './ChoiceRow';
import { ListGroup } from './ListGroup';
import { NoSearchResults } from './NoSearchResults';
import { SearchField } from './SearchField';
import { Sheet } from './Sheet';

registerLocale(tr);
registerLocale(en);

const SUGGESTED_COUNTRIES: CountryCode[] = ['TR', 'DE', 'NL', 'GB', 'AZ', 'US'];

interface CountrySheetProps {
  selectedCountry: CountryCode;
  onSelect(country: CountryCode): void;
  onClose(): void;
}

export function CountrySheet(props: CountrySheetProps): ReactNode {
  const { t } = useTranslation();
  return (
    <Sheet title={t('common.phone.country')} onClose={props.onClose}>
      <CountryOptions {...props} />
    </Sheet>
  );
}

// A portal passes on its children one commit late, which would revert each
// keystroke if `search` were held outside the sheet.
function CountryOptions({
  selectedCountry,
  onSelect,
  onClose,
}: CountrySheetProps): ReactNode {
  const { t, i18n } = useTranslation();
  const [search, setSearch] = useState('');
  const options = (search.trim() ? getCountries() : SUGGESTED_COUNTRIES)
    .map((country) => ({
      country,
      name: getName(country, i18n.language) ?? country,
      callingCode: `+${getCountryCallingCode(country)}`,
    }))
    .filter(({ name, callingCode }) =>
      matchesSearch(`${name} ${callingCode}`, search),
    );

  return (
    <>
      <SearchField
        placeholder={t('common.phone.searchCountry')}
        value={search}
        onChangeText={setSearch}
      />
      {options.length === 0 ? (
        <NoSearchResults onClear={() => setSearch('')} />
      ) : (
        <ListGroup>
          {options.map(({ country, name, callingCode }) => (
            <ChoiceRow
              key={country}
              role="radio"
              title={name}
              trailing={
                <AppText color="muted" isNumeric>
                  {callingCode}
                </AppText>
              }
              isChecked={country === selectedCountry}
              onPress={() => {
                onSelect(country);
                onClose();
              }}
            />
          ))}
        </ListGroup>
      )}
    </>
  );
}
