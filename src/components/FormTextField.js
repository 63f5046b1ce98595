import { useController } from 'react-hook-form';

import TextField from './TextField';

/**
 * A TextField bound to a react-hook-form field.
 * @param {import('react').ComponentProps<typeof TextField> & {
 *   control: import('react-hook-form').Control,
 *   name: string,
 *   formatText?: (text: string) => string,
 * }} props
 */
export default function FormTextField({ control, name, formatText = (text) => text, ...props }) {
  const { field, fieldState } = useController({ control, name });
  const { ref, value, onChange, onBlur } = field;
  return (
    <TextField
      ref={ref}
      value={value}
      onChangeText={(text) => onChange(formatText(text))}
      onBlur={onBlur}
      error={fieldState.error?.message}
      {...props}
    />
  );
}
