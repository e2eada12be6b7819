import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Field, type FieldProps } from './Field';
import { Row } from './Row';

interface ChipFieldProps extends FieldProps {
  gap?: 'xs' | 'sm';
  children: ReactNode;
}

/** A form field whose chips wrap onto further lines. */
export function ChipField({
  gap = 'sm',
  children,
  ...props
}: ChipFieldProps): ReactNode {
  return (
    <Field {...props}>
      <Row role="group" aria-label={props.label} gap={gap} style={styles.chips}>
        {children}
      </Row>
    </Field>
  );
}

const styles = StyleSheet.create({ chips: { flexWrap: 'wrap' } });
