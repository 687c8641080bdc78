export default function AgentAssignment() {
  return null;
}
