import type { ReactNode } from 'react';
import { useController, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Callout } from '@/components/Callout';
import { ChoiceRow } from '@/components/ChoiceRow';
import { Field } from '@/components/Field';
import { FormTextField } from '@/components/FormTextField';
import { ListGroup } from '@/components/ListGroup';
import type { Permission } from '@/services/api/generated';
import { toggleItem } from '@/utils/toggle-item';
import { makeOptional, validateName } from '@/utils/validation';
import { GRANTABLE_PERMISSIONS, sortPermissions } from './permissions';

export interface MemberFormValues {
  phone: string;
  name: string;
  permissions: Permission[];
}

/** The label and permissions, which an invitation and an existing member share. */
export function MemberFields({
  control,
}: {
  control: Control<MemberFormValues>;
}): ReactNode {
  const { t } = useTranslation();
  const {
    field: { value: permissions, onChange },
    fieldState,
  } = useController({
    control,
    name: 'permissions',
    rules: { required: true },
  });

  // A fixed order lets the form see that toggling twice changed nothing.
  const togglePermission = (toggled: Permission): void =>
    onChange(sortPermissions(toggleItem(permissions, toggled)));

  return (
    <>
      <FormTextField
        control={control}
        name="name"
        validate={makeOptional(validateName)}
        label={t('members.name')}
        autoCapitalize="words"
        autoComplete="off"
      />
      <Field label={t('members.permissionsTitle')}>
        {/* Above the list, whose end is outside the sheet's viewport. */}
        {fieldState.invalid && (
          <Callout tone="red" message={t('members.permissionRequired')} />
        )}
        <ListGroup>
          {GRANTABLE_PERMISSIONS.map((permission) => (
            <ChoiceRow
              key={permission}
              title={t(`members.permissions.${permission}`)}
              subtitle={t(`members.permissionHints.${permission}`)}
              isChecked={permissions.includes(permission)}
              onPress={() => togglePermission(permission)}
            />
          ))}
        </ListGroup>
      </Field>
    </>
  );
}
