import type { ReactNode } from 'react';
import { WeeklyHoursEditor } from '@/features/hours/WeeklyHoursEditor';
import { ContactFields } from '@/features/settings/ContactFields';
import { LocationFields } from '@/features/settings/LocationFields';
import { ResourcesStep } from './ResourcesStep';
import { ServicesStep } from './ServicesStep';
import { TypeStep } from './TypeStep';
import type { SetupFlow } from './use-business-setup';

export function StepFields({
  flow: { step, setup, detailsForm, selectType, updateSetup },
}: {
  flow: SetupFlow;
}): ReactNode {
  switch (step) {
    case 'type':
      return <TypeStep onSelect={selectType} />;
    case 'details':
      return (
        <>
          <ContactFields form={detailsForm} />
          <LocationFields form={detailsForm} />
        </>
      );
    case 'hours':
      return (
        <WeeklyHoursEditor
          week={setup.weeklyHours}
          onChange={(weeklyHours) => updateSetup({ weeklyHours })}
        />
      );
    case 'resources':
      return (
        <ResourcesStep
          setup={setup}
          onChange={(resources) => updateSetup({ resources })}
        />
      );
    case 'services':
      return (
        <ServicesStep
          setup={setup}
          onChange={(services) => updateSetup({ services })}
        />
      );
  }
}
