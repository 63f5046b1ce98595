export default function ActiveOrderScreen() {
  return null;
}
