export default function CommentScreen() {
  return null;
}
