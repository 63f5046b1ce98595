export default function PreviewDateTimePicker({ value, onChange }) {
  return (
    <input type="datetime-local" value={value} onChange={(event) => onChange(event.target.value)} />
  );
}
