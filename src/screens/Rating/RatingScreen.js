export default function RatingScreen() {
  return null;
}
