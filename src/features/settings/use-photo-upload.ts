import { useMutation } from '@tanstack/react-query';
import * as ImagePicker from 'expo-image-picker';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { showToast } from '@/components/toast-store';
import { usePanel } from '@/features/panel/panel-context';
import { getErrorCode, getErrorMessage } from '@/services/api/errors';
import { setBusinessPhotoMutation } from '@/services/api/generated/@tanstack/react-query.gen';

interface PhotoUpload {
  pickPhoto(): Promise<void>;
  isUploading: boolean;
  /** Why the last picked photo was refused. */
  errorMessage: string | undefined;
}

const MAX_PHOTO_MB = 9;
const MAX_BASE64_LENGTH = (MAX_PHOTO_MB * 1_000_000 * 4) / 3;
// The default timeout is too short for megabytes over a mobile connection.
const UPLOAD_TIMEOUT_MS = 120_000;

const PICKER_OPTIONS: ImagePicker.ImagePickerOptions = {
  mediaTypes: 'images',
  base64: true,
  quality: 0.7,
  // iOS otherwise returns HEIC, which the server does not decode.
  preferredAssetRepresentationMode:
    ImagePicker.UIImagePickerPreferredAssetRepresentationMode.Compatible,
};

export function usePhotoUpload(): PhotoUpload {
  const { t } = useTranslation();
  const { path } = usePanel();
  const [errorMessage, setErrorMessage] = useState<string>();
  const tooLargeMessage = t('settings.photo.tooLarge', {
    megabytes: MAX_PHOTO_MB,
  });
  const setPhoto = useMutation({
    ...setBusinessPhotoMutation({ timeout: UPLOAD_TIMEOUT_MS }),
    meta: { handledErrorCodes: ['invalid_image', 'payload_too_large'] },
    onSuccess: () => showToast(t('settings.photo.saved')),
    onError(error) {
      const code = getErrorCode(error);
      if (code === 'payload_too_large') setErrorMessage(tooLargeMessage);
      if (code === 'invalid_image') setErrorMessage(getErrorMessage(error));
    },
  });

  const pickPhoto = async (): Promise<void> => {
    setErrorMessage(undefined);
    try {
      const { assets } =
        await ImagePicker.launchImageLibraryAsync(PICKER_OPTIONS);
      const imageBase64 = assets?.[0]?.base64;
      if (!imageBase64) return;
      if (imageBase64.length > MAX_BASE64_LENGTH)
        setErrorMessage(tooLargeMessage);
      else setPhoto.mutate({ path, body: { imageBase64 } });
    } catch {
      setErrorMessage(t('errors.invalid_image'));
    }
  };

  return { pickPhoto, isUploading: setPhoto.isPending, errorMessage };
}
