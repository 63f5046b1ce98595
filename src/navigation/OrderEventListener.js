export default function OrderEventListener() {
  return null;
}
