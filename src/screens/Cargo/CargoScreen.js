export default function CargoScreen() {
  return null;
}
