export default function StorefrontNavigator() {
  return null;
}
