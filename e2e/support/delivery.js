import { buildEmail, buildPosition, buildStaffActor, signInUser } from "./api";
import { getButton } from "./fixtures";
import { chooseFile } from "./flows";

const PROOF_PHOTO_PATH = "assets/illustrations/home.webp";

export async function createAgent(admin, name) {
  const email = buildEmail();
  const { id } = await admin.api.post("/members/invite", { email, role: "agent", name, phone: "07700 900456" });
  return { ...buildStaffActor(await signInUser(email), admin.store), id };
}

/** Creates an agent who is on duty `distanceKm` north of the store's first outlet. */
export async function createOnDutyAgent(admin, name, distanceKm) {
  const agent = await createAgent(admin, name);
  await agent.api.put("/agent/duty", { onDuty: true });
  await agent.api.post("/agent/locations", {
    points: [{ ...buildPosition(distanceKm), at: new Date().toISOString() }],
  });
  return agent;
}

export function buildGeolocation(distanceKm) {
  const { lat, lon } = buildPosition(distanceKm);
  return { latitude: lat, longitude: lon };
}

/** Opens the agent's app on a phone that allows location, `distanceKm` north of the outlet. */
export function openAgentApp(openApp, agent, distanceKm) {
  return openApp(agent, { permissions: ["geolocation"], geolocation: buildGeolocation(distanceKm) });
}

export async function takeProofPhoto(page) {
  await chooseFile(page, /^Take a photo/, PROOF_PHOTO_PATH);
  await getButton(page, "Change photo").waitFor();
}
