import Goal from 'lucide-react-native/icons/goal';
import UserRound from 'lucide-react-native/icons/user-round';
import Zap from 'lucide-react-native/icons/zap';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ChoiceRow } from '@/components/ChoiceRow';
import { IconTile } from '@/components/IconTile';
import { ListGroup } from '@/components/ListGroup';
import { ResourceAvatar } from '@/components/ResourceAvatar';
import { Sheet } from '@/components/Sheet';
import { usePanel } from '@/features/panel/panel-context';
import type { Resource } from '@/services/api/generated';
import { SelectorCard } from './SelectorCard';

interface ResourceSelectorProps {
  resources: Resource[];
  /** Undefined for any resource. */
  selectedResource: Resource | undefined;
  allowsAny?: boolean;
  onChange(resourceId: string | null): void;
}

export function ResourceSelector({
  resources,
  selectedResource,
  allowsAny,
  onChange,
}: ResourceSelectorProps): ReactNode {
  const { t } = useTranslation();
  const { businessType } = usePanel();
  const [isOpen, setIsOpen] = useState(false);
  const isPitch = businessType === 'pitch';
  const label = t(`manualBooking.${businessType}.resource`);
  const anyLabel = t(`manualBooking.${businessType}.anyResource`);
  const selectResource = (resourceId: string | null): void => {
    onChange(resourceId);
    setIsOpen(false);
  };
  if (resources.length === 0) return null;

  return (
    <>
      <SelectorCard
        icon={isPitch ? Goal : UserRound}
        label={label}
        value={selectedResource?.name ?? anyLabel}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <Sheet title={label} onClose={() => setIsOpen(false)}>
          <ListGroup>
            {allowsAny && resources.length > 1 && (
              <ChoiceRow
                role="radio"
                leading={<IconTile icon={Zap} />}
                title={anyLabel}
                isChecked={!selectedResource}
                onPress={() => selectResource(null)}
              />
            )}
            {resources.map(({ id, name }) => (
              <ChoiceRow
                key={id}
                role="radio"
                leading={
                  <ResourceAvatar
                    resource={{ name }}
                    businessType={businessType}
                  />
                }
                title={name}
                isChecked={id === selectedResource?.id}
                onPress={() => selectResource(id)}
              />
            ))}
          </ListGroup>
        </Sheet>
      )}
    </>
  );
}
