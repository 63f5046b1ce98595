import Text from './Text';

/**
 * The error under a field. Renders nothing without `message`.
 * @param {import('react').ComponentProps<typeof Text> & { message?: string | null }} props
 */
export default function FieldError({ message, ...props }) {
  if (!message) return null;
  return (
    <Text variant="caption" color="danger" role="alert" aria-live="polite" {...props}>
      {message}
    </Text>
  );
}
