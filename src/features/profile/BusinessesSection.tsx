import { router } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import Store from 'lucide-react-native/icons/store';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { IconTile } from '@/components/IconTile';
import { ListGroup } from '@/components/ListGroup';
import { ListRow } from '@/components/ListRow';
import { SectionHeader } from '@/components/SectionHeader';
import { describeMembership } from '@/features/panel/describe-membership';
import { openPanel } from '@/features/panel/panel-navigation';
import { useIsOnline } from '@/hooks/use-is-online';
import { useCurrentUser } from '@/services/session/session-store';

/** The business switcher: each row opens that business's panel. */
export function BusinessesSection(): ReactNode {
  const { t } = useTranslation();
  const { memberships } = useCurrentUser();
  const isOnline = useIsOnline();
  const isMember = memberships.length > 0;

  return (
    <>
      {isMember && <SectionHeader title={t('profile.businesses')} />}
      <ListGroup>
        {memberships.map((membership) => (
          <ListRow
            key={membership.businessId}
            leading={<IconTile icon={Store} tone="green" />}
            title={membership.businessName}
            subtitle={describeMembership(membership)}
            onPress={() => openPanel(membership)}
          />
        ))}
        <ListRow
          leading={
            isMember ? (
              <IconTile icon={Plus} tone="neutral" />
            ) : (
              <IconTile icon={Store} tone="green" />
            )
          }
          title={t('profile.createBusiness')}
          subtitle={isMember ? undefined : t('profile.createBusinessHint')}
          disabled={!isOnline}
          onPress={() => router.push('/create-business')}
        />
      </ListGroup>
    </>
  );
}
