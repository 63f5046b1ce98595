export default function AddressSearchScreen() {
  return null;
}
