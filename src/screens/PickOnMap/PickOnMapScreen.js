export default function PickOnMapScreen() {
  return null;
}
