import { useMutation } from '@tanstack/react-query';
import ImageOff from 'lucide-react-native/icons/image-off';
import ImagePlus from 'lucide-react-native/icons/image-plus';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button } from '@/components/Button';
import { Callout } from '@/components/Callout';
import { Card } from '@/components/Card';
import { requestConfirmation } from '@/components/confirmation-store';
import { BusinessCover } from '@/components/covers/BusinessCover';
import { Row } from '@/components/Row';
import { showToast } from '@/components/toast-store';
import { usePanel } from '@/features/panel/panel-context';
import type { Business } from '@/services/api/generated';
import { deleteBusinessPhotoMutation } from '@/services/api/generated/@tanstack/react-query.gen';
import { spacing } from '@/theme/tokens';
import { usePhotoUpload } from './use-photo-upload';

export function PhotoCard({ business }: { business: Business }): ReactNode {
  const { t } = useTranslation();
  const { path } = usePanel();
  const { pickPhoto, isUploading, errorMessage } = usePhotoUpload();
  const deletePhoto = useMutation({
    ...deleteBusinessPhotoMutation(),
    onSuccess: () => showToast(t('settings.photo.removed')),
  });
  const hasPhoto = business.photoUrl !== null;

  const confirmRemoval = async (): Promise<void> => {
    const isConfirmed = await requestConfirmation({
      title: t('settings.photo.removeTitle'),
      message: t('settings.photo.removeMessage'),
      confirmLabel: t('settings.photo.remove'),
      isDestructive: true,
    });
    if (isConfirmed) deletePhoto.mutate({ path });
  };

  return (
    <>
      <Card isFlush>
        <BusinessCover business={business} style={styles.cover} />
        <Row gap="sm" style={styles.actions}>
          <Button
            label={t(hasPhoto ? 'settings.photo.change' : 'settings.photo.add')}
            aria-label={hasPhoto ? t('settings.photo.changeLabel') : undefined}
            variant="tonal"
            icon={ImagePlus}
            isCompact
            isBusy={isUploading}
            requiresConnection
            onPress={pickPhoto}
            style={styles.button}
          />
          {hasPhoto && (
            <Button
              label={t('settings.photo.remove')}
              aria-label={t('settings.photo.removeLabel')}
              variant="neutral"
              isCompact
              isBusy={deletePhoto.isPending}
              isDisabled={isUploading}
              requiresConnection
              onPress={confirmRemoval}
              style={styles.button}
            />
          )}
        </Row>
      </Card>
      {errorMessage && (
        <Callout tone="red" icon={ImageOff} message={errorMessage} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  cover: { width: '100%', aspectRatio: 7 / 3 },
  actions: { flexWrap: 'wrap', padding: spacing.md },
  button: { flexGrow: 1 },
});
