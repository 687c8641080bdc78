export default function RefundSheet() {
  return null;
}
