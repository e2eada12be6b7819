import CalendarX from 'lucide-react-native/icons/calendar-x';
import Clock from 'lucide-react-native/icons/clock';
import MapPin from 'lucide-react-native/icons/map-pin';
import Store from 'lucide-react-native/icons/store';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { IconTile } from '@/components/IconTile';
import { ListGroup } from '@/components/ListGroup';
import { ListRow } from '@/components/ListRow';
import { SectionHeader } from '@/components/SectionHeader';
import { formatAddress } from '@/features/booking/format';
import type { Business, SlotStepMin } from '@/services/api/generated';
import { formatPhone } from '@/utils/phone';
import {
  CUTOFF_OPTIONS_MIN,
  formatCutoff,
  formatSlotStep,
  SLOT_STEP_OPTIONS_MIN,
} from './booking-rule-options';
import { BookingRuleSheet } from './BookingRuleSheet';
import { DetailsSheet } from './DetailsSheet';

type SettingName = 'contact' | 'location' | 'slotStep' | 'cutoff';

export function SettingsMenu({ business }: { business: Business }): ReactNode {
  const { t } = useTranslation();
  const [openSetting, setOpenSetting] = useState<SettingName>();
  const closeSheet = (): void => setOpenSetting(undefined);
  return (
    <>
      <SectionHeader title={t('settings.businessSection')} />
      <ListGroup>
        <ListRow
          leading={<IconTile icon={Store} />}
          title={t('settings.contact.title')}
          subtitle={`${business.name}\n${formatPhone(business.phone)}`}
          onPress={() => setOpenSetting('contact')}
        />
        <ListRow
          leading={<IconTile icon={MapPin} tone="blue" />}
          title={t('settings.location.title')}
          subtitle={formatAddress(business)}
          onPress={() => setOpenSetting('location')}
        />
      </ListGroup>
      <SectionHeader title={t('settings.bookingSection')} />
      <ListGroup>
        <ListRow
          leading={<IconTile icon={Clock} tone="violet" />}
          title={t('settings.slotStep.title')}
          subtitle={formatSlotStep(business.slotStepMin)}
          onPress={() => setOpenSetting('slotStep')}
        />
        <ListRow
          leading={<IconTile icon={CalendarX} tone="amber" />}
          title={t('settings.cutoff.title')}
          subtitle={formatCutoff(business.cancelCutoffMin)}
          onPress={() => setOpenSetting('cutoff')}
        />
      </ListGroup>
      {(openSetting === 'contact' || openSetting === 'location') && (
        <DetailsSheet
          section={openSetting}
          details={business}
          onClose={closeSheet}
        />
      )}
      {openSetting === 'slotStep' && (
        <BookingRuleSheet<SlotStepMin>
          rule="slotStep"
          options={SLOT_STEP_OPTIONS_MIN}
          initialValue={business.slotStepMin}
          formatOption={formatSlotStep}
          toChanges={(slotStepMin) => ({ slotStepMin })}
          onClose={closeSheet}
        />
      )}
      {openSetting === 'cutoff' && (
        <BookingRuleSheet
          rule="cutoff"
          options={CUTOFF_OPTIONS_MIN}
          initialValue={business.cancelCutoffMin}
          formatOption={formatCutoff}
          toChanges={(cancelCutoffMin) => ({ cancelCutoffMin })}
          onClose={closeSheet}
        />
      )}
    </>
  );
}
