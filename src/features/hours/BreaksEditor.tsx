import Coffee from 'lucide-react-native/icons/coffee';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AddRow } from '@/components/AddRow';
import { AppText } from '@/components/AppText';
import { IconTile } from '@/components/IconTile';
import { ListGroup } from '@/components/ListGroup';
import { ListRow } from '@/components/ListRow';
import { SectionHeader } from '@/components/SectionHeader';
import { usePanel } from '@/features/panel/panel-context';
import { useListEditor } from '@/hooks/use-list-editor';
import type { RecurringBreak } from '@/services/api/generated';
import { BreakSheet } from './BreakSheet';
import { formatWeeklyPeriod } from './weekly-period';

interface BreaksEditorProps {
  breaks: RecurringBreak[];
  onChange(breaks: RecurringBreak[]): void;
}

const MAX_BREAK_COUNT = 14;

export function BreaksEditor({
  breaks,
  onChange,
}: BreaksEditorProps): ReactNode {
  const { t } = useTranslation();
  const { businessType } = usePanel();
  const { editor, startAdding, startEditing } = useListEditor(breaks, onChange);
  return (
    <>
      <SectionHeader title={t('hours.breaks.title')} />
      <AppText variant="bodySmall" color="muted">
        {t(`hours.resource.${businessType}.breaksHint`)}
      </AppText>
      <ListGroup>
        {breaks.map((recurringBreak, index) => (
          <ListRow
            key={index}
            leading={<IconTile icon={Coffee} tone="amber" />}
            title={recurringBreak.label || t('hours.breaks.untitled')}
            subtitle={formatWeeklyPeriod(recurringBreak)}
            onPress={() => startEditing(index)}
          />
        ))}
        {breaks.length < MAX_BREAK_COUNT && (
          <AddRow label={t('hours.breaks.add')} onPress={startAdding} />
        )}
      </ListGroup>
      {editor && (
        <BreakSheet
          recurringBreak={editor.item}
          onSave={editor.save}
          onDelete={editor.remove}
          onClose={editor.close}
        />
      )}
    </>
  );
}
