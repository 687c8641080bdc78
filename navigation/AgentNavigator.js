export default function AgentNavigator() {
  return null;
}
