export default function ProfileSetupScreen() {
  return null;
}
