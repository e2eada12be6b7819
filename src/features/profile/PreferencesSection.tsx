import Bell from 'lucide-react-native/icons/bell';
import Languages from 'lucide-react-native/icons/languages';
import Megaphone from 'lucide-react-native/icons/megaphone';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ChoiceRow } from '@/components/ChoiceRow';
import { IconTile } from '@/components/IconTile';
import { ListGroup } from '@/components/ListGroup';
import { ListRow } from '@/components/ListRow';
import { SectionHeader } from '@/components/SectionHeader';
import { Sheet } from '@/components/Sheet';
import { PushDeniedHint } from '@/features/push/PushDeniedHint';
import type { Locale } from '@/i18n';
import { usePreferences } from './use-preferences';

// Each language is named in itself, so that it can be found from the other.
const LANGUAGE_NAMES: Record<Locale, string> = { tr: 'Türkçe', en: 'English' };
const LOCALES = Object.keys(LANGUAGE_NAMES) as Locale[];

export function PreferencesSection(): ReactNode {
  const { t } = useTranslation();
  const { preferences, isReadOnly, updatePreferences } = usePreferences();
  const { notificationsEnabled, broadcastsEnabled } = preferences;
  const [isLanguageSheetOpen, setIsLanguageSheetOpen] = useState(false);

  function selectLanguage(locale: Locale): void {
    updatePreferences({ locale });
    setIsLanguageSheetOpen(false);
  }

  return (
    <>
      <SectionHeader title={t('profile.preferences')} />
      <ListGroup>
        <ListRow
          leading={<IconTile icon={Languages} />}
          title={t('profile.language')}
          subtitle={LANGUAGE_NAMES[preferences.locale]}
          disabled={isReadOnly}
          onPress={() => setIsLanguageSheetOpen(true)}
        />
        <ChoiceRow
          role="switch"
          leading={<IconTile icon={Bell} tone="amber" />}
          title={t('profile.notifications')}
          subtitle={t('profile.notificationsHint')}
          isChecked={notificationsEnabled}
          disabled={isReadOnly}
          onPress={() =>
            updatePreferences({ notificationsEnabled: !notificationsEnabled })
          }
        />
        <ChoiceRow
          role="switch"
          leading={<IconTile icon={Megaphone} tone="violet" />}
          title={t('profile.broadcasts')}
          subtitle={t('profile.broadcastsHint')}
          isChecked={notificationsEnabled && broadcastsEnabled}
          disabled={isReadOnly || !notificationsEnabled}
          onPress={() =>
            updatePreferences({ broadcastsEnabled: !broadcastsEnabled })
          }
        />
      </ListGroup>
      {notificationsEnabled && <PushDeniedHint />}

      {isLanguageSheetOpen && (
        <Sheet
          title={t('profile.language')}
          onClose={() => setIsLanguageSheetOpen(false)}
        >
          <ListGroup>
            {LOCALES.map((locale) => (
              <ChoiceRow
                key={locale}
                role="radio"
                title={LANGUAGE_NAMES[locale]}
                isChecked={locale === preferences.locale}
                disabled={isReadOnly}
                onPress={() => selectLanguage(locale)}
              />
            ))}
          </ListGroup>
        </Sheet>
      )}
    </>
  );
}
