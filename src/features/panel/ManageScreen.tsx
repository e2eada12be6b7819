import { router } from 'expo-router';
import Lock from 'lucide-react-native/icons/lock';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Callout } from '@/components/Callout';
import { IconTile } from '@/components/IconTile';
import { ListGroup } from '@/components/ListGroup';
import { ListRow } from '@/components/ListRow';
import { Screen } from '@/components/Screen';
import { ScrollContent } from '@/components/ScrollContent';
import { TabHeader } from '@/components/TabHeader';
import { ExportBookingsRow } from '@/features/reports/ExportBookingsRow';
import { CurrentBusinessCard } from './CurrentBusinessCard';
import { CustomerSideRow } from './CustomerSideRow';
import { LeaveBusinessButton } from './LeaveBusinessButton';
import { listMenuItems } from './menu-items';
import { usePanel } from './panel-context';

export function ManageScreen(): ReactNode {
  const { t } = useTranslation();
  const panel = usePanel();
  const menuItems = listMenuItems(panel);

  return (
    <Screen isTab>
      <TabHeader title={t('common.tabs.business')} />
      <ScrollContent>
        <CurrentBusinessCard />
        {menuItems.length > 0 ? (
          <ListGroup>
            {menuItems.map(({ name, icon, tone }) => (
              <ListRow
                key={name}
                title={t(
                  name === 'members' || name === 'notify'
                    ? `panelMenu.${name}`
                    : `${name}.title`,
                )}
                subtitle={
                  name === 'catalog'
                    ? t(`panelMenu.catalogHint.${panel.businessType}`)
                    : t(`panelMenu.${name}Hint`)
                }
                leading={<IconTile icon={icon} tone={tone} />}
                onPress={() => router.push(`/${name}`)}
              />
            ))}
            {panel.hasPermission('bookings') && <ExportBookingsRow />}
          </ListGroup>
        ) : (
          <Callout
            icon={Lock}
            tone="neutral"
            message={t('panelMenu.limitedAccess')}
          />
        )}
        <ListGroup>
          <CustomerSideRow />
        </ListGroup>
        {!panel.isOwner && <LeaveBusinessButton />}
      </ScrollContent>
    </Screen>
  );
}
