import Shuffle from 'lucide-react-native/icons/shuffle';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ChoiceRow } from '@/components/ChoiceRow';
import { IconTile } from '@/components/IconTile';
import { ListGroup } from '@/components/ListGroup';
import { ResourceRow } from './ResourceRow';
import type { BookingFlow } from './use-booking-flow';

/** "Any" and each qualified resource. A choice advances to the slot grid at once. */
export function ResourceList({ flow }: { flow: BookingFlow }): ReactNode {
  const { t } = useTranslation();
  const { business, draft, qualifiedResources, updateDraft } = flow;
  const chooseResource = (resourceId: string | null): void =>
    updateDraft({ resourceId, start: null, step: 'time' });

  return (
    <ListGroup>
      <ChoiceRow
        role="radio"
        title={t('booking.anyResource')}
        subtitle={t(`booking.${business.type}.anyResourceHint`)}
        leading={<IconTile icon={Shuffle} size={44} />}
        isChecked={draft.resourceId === null}
        onPress={() => chooseResource(null)}
      />
      {qualifiedResources.map((resource) => (
        <ResourceRow
          key={resource.id}
          resource={resource}
          businessType={business.type}
          selection={flow.selection}
          isChecked={draft.resourceId === resource.id}
          onPress={() => chooseResource(resource.id)}
        />
      ))}
    </ListGroup>
  );
}
