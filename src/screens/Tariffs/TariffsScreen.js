export default function TariffsScreen() {
  return null;
}
