import LiveText from './LiveText';

/**
 * The error under a field. Renders nothing without `message`.
 * @param {import('react').ComponentProps<typeof LiveText> & { message?: string | null }} props
 */
export default function FieldError({ message, ...props }) {
  if (!message) return null;
  return (
    <LiveText variant="caption" color="danger" role="alert" {...props}>
      {message}
    </LiveText>
  );
}
