import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Avatar } from '@/components/Avatar';
import { ChoiceRow } from '@/components/ChoiceRow';
import { ListGroup } from '@/components/ListGroup';
import { Sheet } from '@/components/Sheet';
import type { Membership } from '@/services/api/generated';
import { useCurrentUser } from '@/services/session/session-store';
import { CustomerSideRow } from './CustomerSideRow';
import { describeMembership } from './describe-membership';
import { usePanel } from './panel-context';
import { openPanel } from './panel-navigation';

export function BusinessSwitcherSheet({
  onClose,
}: {
  onClose(): void;
}): ReactNode {
  const { t } = useTranslation();
  const { businessId } = usePanel();
  const { memberships } = useCurrentUser();

  const selectMembership = (membership: Membership): void => {
    onClose();
    if (membership.businessId !== businessId) openPanel(membership);
  };

  return (
    <Sheet title={t('panelMenu.switcherTitle')} onClose={onClose}>
      <ListGroup>
        {memberships.map((membership) => (
          <ChoiceRow
            key={membership.businessId}
            role="radio"
            title={membership.businessName}
            subtitle={describeMembership(membership)}
            leading={<Avatar name={membership.businessName} size={40} />}
            isChecked={membership.businessId === businessId}
            onPress={() => selectMembership(membership)}
          />
        ))}
      </ListGroup>
      <ListGroup>
        <CustomerSideRow />
      </ListGroup>
    </Sheet>
  );
}
