import Constants from 'expo-constants';
import type { LucideIcon } from 'lucide-react-native';
import Building from 'lucide-react-native/icons/building';
import Clock from 'lucide-react-native/icons/clock';
import Database from 'lucide-react-native/icons/database';
import Eye from 'lucide-react-native/icons/eye';
import Scale from 'lucide-react-native/icons/scale';
import Target from 'lucide-react-native/icons/target';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { IconTile } from '@/components/IconTile';
import { Row } from '@/components/Row';
import { Screen } from '@/components/Screen';
import { ScrollContent } from '@/components/ScrollContent';
import { StackHeader } from '@/components/StackHeader';
import { useStyles } from './PrivacyScreen.styles';

const SECTIONS = [
  { key: 'collected', icon: Database },
  { key: 'purposes', icon: Target },
  { key: 'recipients', icon: Eye },
  { key: 'retention', icon: Clock },
  { key: 'rights', icon: Scale },
] as const;

export function PrivacyScreen(): ReactNode {
  const styles = useStyles();
  const { t } = useTranslation();
  const dataController: string | undefined =
    Constants.expoConfig?.extra?.dataController;

  return (
    <Screen>
      <StackHeader title={t('profile.privacy.title')} />
      <ScrollContent>
        <AppText color="secondary" style={styles.intro}>
          {t('profile.privacy.intro')}
        </AppText>
        {SECTIONS.map(({ key, icon }) => (
          <PrivacySection
            key={key}
            icon={icon}
            {...t(`profile.privacy.sections.${key}`, { returnObjects: true })}
          />
        ))}
        {dataController ? (
          <PrivacySection
            icon={Building}
            title={t('profile.privacy.controller')}
            items={[dataController]}
          />
        ) : null}
      </ScrollContent>
    </Screen>
  );
}

interface PrivacySectionProps {
  icon: LucideIcon;
  title: string;
  items: string[];
}

function PrivacySection({
  icon,
  title,
  items,
}: PrivacySectionProps): ReactNode {
  const styles = useStyles();
  return (
    <Card>
      <Row>
        <IconTile icon={icon} size={36} />
        <AppText role="heading" variant="subheading" style={styles.text}>
          {title}
        </AppText>
      </Row>
      {items.map((item) => (
        <Row key={item} gap="sm" style={styles.item}>
          <View style={styles.bullet} />
          <AppText
            variant="bodySmall"
            color="secondary"
            selectable
            style={styles.text}
          >
            {item}
          </AppText>
        </Row>
      ))}
    </Card>
  );
}
