export default function SubscriptionOffer() {
  return null;
}
