import type { ReactNode } from 'react';
import { useWatch, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FormTextField } from '@/components/FormTextField';
import { usePanel } from '@/features/panel/panel-context';
import type { SendBroadcastData } from '@/services/api/generated';
import { createTextValidator } from '@/utils/validation';
import { NotificationPreview } from './NotificationPreview';

const MAX_TITLE_LENGTH = 60;
const MAX_BODY_LENGTH = 200;

/** The title and body, with a preview that shows an example until they are typed. */
export function BroadcastFields({
  control,
}: {
  control: Control<SendBroadcastData['body']>;
}): ReactNode {
  const { t } = useTranslation();
  const { businessType } = usePanel();
  const title = useWatch({ control, name: 'title' }).trim();
  const body = useWatch({ control, name: 'body' }).trim();
  const titleExample = t(`notify.titleExample.${businessType}`);
  const bodyExample = t(`notify.bodyExample.${businessType}`);

  return (
    <>
      <FormTextField
        control={control}
        name="title"
        validate={createTextValidator(MAX_TITLE_LENGTH)}
        label={t('notify.titleLabel')}
        placeholder={titleExample}
        counter={`${title.length}/${MAX_TITLE_LENGTH}`}
      />
      <FormTextField
        control={control}
        name="body"
        validate={createTextValidator(MAX_BODY_LENGTH)}
        label={t('notify.bodyLabel')}
        placeholder={bodyExample}
        counter={`${body.length}/${MAX_BODY_LENGTH}`}
        multiline
      />
      <NotificationPreview
        label={t('notify.preview')}
        title={title || titleExample}
        body={body || bodyExample}
        timeText={t('notify.now')}
      />
    </>
  );
}
