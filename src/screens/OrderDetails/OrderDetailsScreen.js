export default function OrderDetailsScreen() {
  return null;
}
