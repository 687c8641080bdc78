import { buildEmail, listEmails } from "./api";

/** Invites a manager of `outlet`, and returns their email and the path of the link that they receive. */
export async function inviteManager(admin, outlet = admin.outlet) {
  const email = buildEmail();
  await admin.api.post("/members/invite", { email, role: "manager", outletId: outlet.id });
  return { email, path: await fetchInvitePath(email) };
}

export async function fetchInvitePath(email) {
  return (await listEmails(email))[0].text.match(/\/invite\/\w+/)[0];
}
