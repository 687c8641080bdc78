/** Returns the name of a member, an agent or a customer, or their email if they have given no name. */
export function getDisplayName({ name, email }) {
  return name || email;
}
