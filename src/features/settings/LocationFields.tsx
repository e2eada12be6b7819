import * as Linking from 'expo-linking';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import MapIcon from 'lucide-react-native/icons/map';
import MapPin from 'lucide-react-native/icons/map-pin';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import type { ReactNode } from 'react';
import { useWatch, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/Button';
import { Callout } from '@/components/Callout';
import { FormTextField } from '@/components/FormTextField';
import { IconButton } from '@/components/IconButton';
import { useDeviceLocation } from '@/hooks/use-device-location';
import { i18n } from '@/i18n';
import { spacing } from '@/theme/tokens';
import { openMapPin } from '@/utils/links';
import { createTextValidator, validateName } from '@/utils/validation';
import type { DetailsValues } from './business-details';
import { formatCoordinates, parseLocation } from './parse-location';

const validateAddress = createTextValidator(200);

function validateLocation(text: string): string | undefined {
  const result = parseLocation(text);
  if (typeof result === 'string')
    return i18n.t(`settings.location.errors.${result}`);
}

export function LocationFields({
  form: { control, setFocus, setValue },
}: {
  form: UseFormReturn<DetailsValues>;
}): ReactNode {
  const { t } = useTranslation();
  const { status, requestLocation } = useDeviceLocation();
  const location = parseLocation(useWatch({ control, name: 'location' }));
  const coordinates = typeof location === 'string' ? undefined : location;

  const fillDeviceLocation = async (): Promise<void> => {
    const position = await requestLocation();
    if (!position) return;
    setValue('location', formatCoordinates(position), {
      shouldDirty: true,
      shouldValidate: true,
    });
  };

  return (
    <>
      <FormTextField
        control={control}
        name="address"
        validate={validateAddress}
        label={t('settings.location.address')}
        autoCapitalize="words"
        autoComplete="street-address"
        enterKeyHint="next"
        onSubmitEditing={() => setFocus('district')}
      />
      <FormTextField
        control={control}
        name="district"
        validate={validateName}
        label={t('settings.location.district')}
        autoCapitalize="words"
        enterKeyHint="done"
      />
      <FormTextField
        control={control}
        name="location"
        validate={validateLocation}
        label={t('settings.location.label')}
        placeholder={t('settings.location.placeholder')}
        hint={
          coordinates
            ? t('settings.location.parsed', {
                latitude: coordinates.lat,
                longitude: coordinates.lng,
              })
            : t('settings.location.hint')
        }
        icon={MapPin}
        autoCapitalize="none"
        autoCorrect={false}
        selectTextOnFocus
        enterKeyHint="done"
        trailing={
          coordinates && (
            <IconButton
              icon={MapIcon}
              color="accent"
              label={t('settings.location.preview')}
              onPress={() => openMapPin(coordinates)}
              style={{ marginRight: -spacing.sm }}
            />
          )
        }
      />
      {(status === 'denied' || status === 'unavailable') && (
        <Callout
          tone="amber"
          icon={MapPinOff}
          message={t(`settings.location.${status}`)}
          action={
            status === 'denied'
              ? {
                  label: t('common.openSettings'),
                  onPress: Linking.openSettings,
                }
              : undefined
          }
        />
      )}
      <Button
        label={t('settings.location.useDevice')}
        variant="tonal"
        icon={LocateFixed}
        isCompact
        isBusy={status === 'locating'}
        onPress={fillDeviceLocation}
      />
    </>
  );
}
