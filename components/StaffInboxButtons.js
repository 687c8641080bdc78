export default function StaffInboxButtons() {
  return null;
}
