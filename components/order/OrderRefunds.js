export default function OrderRefunds() {
  return null;
}
