import { useQuery } from '@tanstack/react-query';
import UserPlus from 'lucide-react-native/icons/user-plus';
import Users from 'lucide-react-native/icons/users';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { ListSkeleton } from '@/components/ListSkeleton';
import { QueryContent } from '@/components/QueryContent';
import { Screen } from '@/components/Screen';
import { ScrollContent } from '@/components/ScrollContent';
import { SectionHeader } from '@/components/SectionHeader';
import { StackHeader } from '@/components/StackHeader';
import { usePanel } from '@/features/panel/panel-context';
import type { Member } from '@/services/api/generated';
import { listMembersOptions } from '@/services/api/generated/@tanstack/react-query.gen';
import { EditMemberSheet } from './EditMemberSheet';
import { InviteMemberSheet } from './InviteMemberSheet';
import { MemberList } from './MemberList';

export function MembersScreen(): ReactNode {
  const { t } = useTranslation();
  const { businessName, path } = usePanel();
  const membersQuery = useQuery(listMembersOptions({ path }));
  const [isInviting, setIsInviting] = useState(false);
  const [editedMember, setEditedMember] = useState<Member | null>(null);

  return (
    <Screen
      footer={
        <Button
          icon={UserPlus}
          label={t('members.invite')}
          requiresConnection
          onPress={() => setIsInviting(true)}
        />
      }
    >
      <StackHeader title={t('panelMenu.members')} subtitle={businessName} />
      <ScrollContent onRefresh={membersQuery.refetch}>
        <QueryContent
          query={membersQuery}
          skeleton={<ListSkeleton rowCount={3} />}
        >
          {({ items }) => {
            const invitations = items.filter((member) => member.isPending);
            return (
              <>
                <MemberList
                  members={items.filter((member) => !member.isPending)}
                  onSelect={setEditedMember}
                />
                {invitations.length > 0 && (
                  <>
                    <SectionHeader title={t('members.pendingTitle')} />
                    <MemberList
                      members={invitations}
                      onSelect={setEditedMember}
                    />
                  </>
                )}
                {items.length === 1 && (
                  <EmptyState
                    icon={Users}
                    title={t('members.emptyTitle')}
                    hint={t('members.emptyHint')}
                  />
                )}
              </>
            );
          }}
        </QueryContent>
      </ScrollContent>
      {isInviting && <InviteMemberSheet onClose={() => setIsInviting(false)} />}
      {editedMember && (
        <EditMemberSheet
          member={editedMember}
          onClose={() => setEditedMember(null)}
        />
      )}
    </Screen>
  );
}
