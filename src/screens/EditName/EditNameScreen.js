export default function EditNameScreen() {
  return null;
}
