export default function AddressDetailsScreen() {
  return null;
}
