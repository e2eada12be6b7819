import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button } from './Button';
import { Row } from './Row';

export interface EditorActionsProps {
  onSave(): void;
  /** Omitted for an item that does not exist yet. */
  onDelete?(): void;
  isSaving?: boolean;
  isDeleting?: boolean;
  /** The edit changes an unsaved form and sends no request. */
  isDraft?: boolean;
}

/** The footer of a sheet that edits one item. */
export function EditorActions({
  onSave,
  onDelete,
  isSaving,
  isDeleting,
  isDraft,
}: EditorActionsProps): ReactNode {
  const { t } = useTranslation();
  return (
    <Row gap="sm">
      {onDelete && (
        <Button
          label={t('common.delete')}
          variant="destructive"
          isBusy={isDeleting}
          isDisabled={isSaving}
          requiresConnection={!isDraft}
          onPress={onDelete}
          style={styles.deleteButton}
        />
      )}
      <Button
        label={t(isDraft ? 'common.done' : 'common.save')}
        isBusy={isSaving}
        isDisabled={isDeleting}
        requiresConnection={!isDraft}
        onPress={onSave}
        style={styles.saveButton}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  deleteButton: { flexGrow: 1 },
  saveButton: { flexGrow: 3 },
});
