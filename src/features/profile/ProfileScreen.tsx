import Constants from 'expo-constants';
import Pencil from 'lucide-react-native/icons/pencil';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '@/components/AppText';
import { Avatar } from '@/components/Avatar';
import { Card } from '@/components/Card';
import { IconButton } from '@/components/IconButton';
import { Row } from '@/components/Row';
import { Screen } from '@/components/Screen';
import { ScrollContent } from '@/components/ScrollContent';
import { TabHeader } from '@/components/TabHeader';
import { useCurrentUser } from '@/services/session/session-store';
import { formatPhone } from '@/utils/phone';
import { AccountSection } from './AccountSection';
import { BusinessesSection } from './BusinessesSection';
import { NameSheet } from './NameSheet';
import { PreferencesSection } from './PreferencesSection';
import { useStyles } from './ProfileScreen.styles';

export function ProfileScreen(): ReactNode {
  const styles = useStyles();
  const { t } = useTranslation();
  const { name, phone } = useCurrentUser();
  const [isNameSheetOpen, setIsNameSheetOpen] = useState(false);

  return (
    <Screen isTab>
      <TabHeader title={t('common.tabs.profile')} />
      <ScrollContent>
        <Card>
          <Row>
            <Avatar name={name} size={56} />
            <View style={styles.identity}>
              <AppText variant="heading" numberOfLines={3}>
                {name}
              </AppText>
              <AppText variant="bodySmall" color="muted" isNumeric>
                {formatPhone(phone)}
              </AppText>
            </View>
            <IconButton
              icon={Pencil}
              variant="tonal"
              label={t('profile.editName')}
              requiresConnection
              onPress={() => setIsNameSheetOpen(true)}
            />
          </Row>
        </Card>
        <BusinessesSection />
        <PreferencesSection />
        <AccountSection />
        <AppText
          variant="caption"
          color="muted"
          isCentered
          style={styles.version}
        >
          {t('profile.version', { version: Constants.expoConfig?.version })}
        </AppText>
      </ScrollContent>
      {isNameSheetOpen && (
        <NameSheet onClose={() => setIsNameSheetOpen(false)} />
      )}
    </Screen>
  );
}
