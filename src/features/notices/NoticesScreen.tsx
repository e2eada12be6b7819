import { useInfiniteQuery, useMutation } from '@tanstack/react-query';
import { router } from 'expo-router';
import Bell from 'lucide-react-native/icons/bell';
import CheckCheck from 'lucide-react-native/icons/check-check';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '@/components/AppText';
import { EmptyState } from '@/components/EmptyState';
import { IconButton } from '@/components/IconButton';
import { PagedList } from '@/components/PagedList';
import { Screen } from '@/components/Screen';
import { TabHeader } from '@/components/TabHeader';
import { showToast } from '@/components/toast-store';
import { PushDeniedHint } from '@/features/push/PushDeniedHint';
import type { Notice } from '@/services/api/generated';
import {
  listNoticesInfiniteOptions,
  markAllNoticesReadMutation,
} from '@/services/api/generated/@tanstack/react-query.gen';
import { cursorPagination } from '@/services/api/pagination';
import { formatRelativeDate, getLocalDate } from '@/utils/dates';
import { NoticeCard } from './NoticeCard';
import { useStyles } from './NoticesScreen.styles';
import { useOpenNotice } from './use-open-notice';
import { useUnreadCount } from './use-unread-count';

export function NoticesScreen(): ReactNode {
  const styles = useStyles();
  const { t } = useTranslation();
  const openNotice = useOpenNotice();
  const unreadCount = useUnreadCount();
  const query = useInfiniteQuery({
    ...listNoticesInfiniteOptions(),
    ...cursorPagination,
  });
  const markAllRead = useMutation({
    ...markAllNoticesReadMutation(),
    onSuccess: () => showToast(t('notices.allMarkedRead')),
  });
  const dates =
    query.data?.pages.flatMap(({ items }) =>
      items.map(({ sentAt }) => getLocalDate(sentAt)),
    ) ?? [];

  function renderNotice({
    item,
    index,
  }: {
    item: Notice;
    index: number;
  }): ReactElement {
    const date = getLocalDate(item.sentAt);
    return (
      <>
        {date !== dates[index - 1] && (
          <AppText
            role="heading"
            variant="label"
            color="muted"
            style={styles.dayHeading}
          >
            {formatRelativeDate(date)}
          </AppText>
        )}
        <NoticeCard
          notice={item}
          onPress={() => openNotice({ ...item, noticeId: item.id })}
        />
      </>
    );
  }

  return (
    <Screen isTab>
      <TabHeader
        title={t('common.tabs.notices')}
        trailing={
          unreadCount > 0 && (
            <IconButton
              icon={CheckCheck}
              variant="tonal"
              label={t('notices.markAllRead')}
              isDisabled={markAllRead.isPending}
              requiresConnection
              onPress={() => markAllRead.mutate({})}
            />
          )
        }
      />
      <PagedList
        query={query}
        renderItem={renderNotice}
        header={<PushDeniedHint style={styles.hint} />}
        empty={
          <EmptyState
            icon={Bell}
            title={t('notices.emptyTitle')}
            hint={t('notices.emptyHint')}
            action={{
              label: t('notices.findBusiness'),
              onPress: () => router.navigate('/'),
            }}
          />
        }
      />
    </Screen>
  );
}
