import type { LucideIcon } from 'lucide-react-native';
import AlarmClock from 'lucide-react-native/icons/alarm-clock';
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import BellRing from 'lucide-react-native/icons/bell-ring';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import CalendarX from 'lucide-react-native/icons/calendar-x';
import Megaphone from 'lucide-react-native/icons/megaphone';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { IconTile } from '@/components/IconTile';
import { Row } from '@/components/Row';
import type { Notice, NoticeKind } from '@/services/api/generated';
import { createStyleHook } from '@/theme/create-style-hook';
import { useAppTheme, type ThemeToneName } from '@/theme/theme';
import { radius, spacing } from '@/theme/tokens';
import { formatTime } from '@/utils/dates';

const TILES: Record<NoticeKind, { icon: LucideIcon; tone: ThemeToneName }> = {
  confirm: { icon: CalendarCheck, tone: 'green' },
  reminder: { icon: AlarmClock, tone: 'blue' },
  freed: { icon: BellRing, tone: 'amber' },
  cancel: { icon: CalendarX, tone: 'red' },
  broadcast: { icon: Megaphone, tone: 'violet' },
};

interface NoticeCardProps {
  notice: Notice;
  onPress(): void;
}

export function NoticeCard({ notice, onPress }: NoticeCardProps): ReactNode {
  const styles = useStyles();
  const { t } = useTranslation();
  const { palette } = useAppTheme();
  const { kind, title, body, read, target } = notice;
  const time = formatTime(notice.sentAt);
  // The text of every other kind already names the business.
  const sender = kind === 'broadcast' && notice.businessName;
  const isUpcomingSlot =
    target.type === 'slot' && Date.parse(target.start) > Date.now();
  const label = [!read && t('notices.unread'), sender, title, body, time]
    .filter(Boolean)
    .join(', ');

  return (
    <Card
      aria-label={label}
      onPress={onPress}
      style={[styles.card, !read && styles.unreadCard]}
    >
      <IconTile {...TILES[kind]} />
      <View style={styles.text}>
        <Row gap="sm" style={styles.titleRow}>
          <AppText
            variant="subheading"
            weight={read ? 'medium' : 'semibold'}
            style={styles.title}
          >
            {title}
          </AppText>
          <Row gap="xs" style={styles.status}>
            <AppText
              variant="caption"
              color={read ? 'muted' : 'accent'}
              isNumeric
            >
              {time}
            </AppText>
            {!read && <View style={styles.unreadDot} />}
          </Row>
        </Row>
        <AppText variant="bodySmall" color={read ? 'muted' : 'secondary'}>
          {body}
        </AppText>
        {sender && (
          <AppText variant="label" color="violet">
            {sender}
          </AppText>
        )}
        {isUpcomingSlot && (
          <Row gap="xs">
            <AppText variant="label" color="accent">
              {t('notices.viewSlot')}
            </AppText>
            <ArrowRight size={16} color={palette.accent} />
          </Row>
        )}
      </View>
    </Card>
  );
}

const useStyles = createStyleHook(({ palette }) => ({
  card: { flexDirection: 'row' },
  unreadCard: { borderColor: palette.tones.accent.soft },
  text: { flex: 1, gap: spacing.xs },
  titleRow: { alignItems: 'flex-start' },
  title: { flex: 1 },
  status: { minHeight: 22 },
  unreadDot: {
    width: 8,
    height: 8,
    borderRadius: radius.full,
    backgroundColor: palette.accent,
  },
}));
