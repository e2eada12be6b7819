import Crown from 'lucide-react-native/icons/crown';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Avatar } from '@/components/Avatar';
import { ListGroup } from '@/components/ListGroup';
import { ListRow } from '@/components/ListRow';
import type { Member } from '@/services/api/generated';
import { useAppTheme } from '@/theme/theme';
import { formatPhone } from '@/utils/phone';
import { formatMemberName } from './format';
import { describePermissions } from './permissions';

interface MemberListProps {
  members: Member[];
  onSelect(member: Member): void;
}

export function MemberList({ members, onSelect }: MemberListProps): ReactNode {
  const { t } = useTranslation();
  const { palette } = useAppTheme();

  const describeMember = (member: Member): string => {
    const role = member.isOwner
      ? t('panelMenu.owner')
      : describePermissions(member);
    return member.name ? `${formatPhone(member.phone)}\n${role}` : role;
  };

  return (
    <ListGroup>
      {members.map((member) => (
        <ListRow
          key={member.id}
          title={formatMemberName(member)}
          subtitle={describeMember(member)}
          leading={
            <Avatar
              name={member.name}
              tone={member.isPending ? 'amber' : 'accent'}
            />
          }
          trailing={
            member.isOwner ? (
              <Crown size={20} color={palette.tones.amber.strong} />
            ) : undefined
          }
          onPress={member.isOwner ? undefined : () => onSelect(member)}
        />
      ))}
    </ListGroup>
  );
}
