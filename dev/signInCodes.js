import { toast } from "sonner-native";

import { api } from "../api/client";

const TOAST_ID = "sign-in-code";

export async function fetchSignInCode(email) {
  const { data: emails } = await api.get("/dev/emails", { params: { to: email } });
  return emails.map(({ subject }) => subject.match(/\b\d{6}\b/)?.[0]).find(Boolean);
}

/** Shows each requested sign-in code in a toast, since the development server sends no email. */
export function showSignInCodes() {
  api.interceptors.response.use(async (response) => {
    const { url, data } = response.config;
    if (url.endsWith("/auth/code")) {
      const code = await fetchSignInCode(JSON.parse(data).email);
      toast.info(`Development sign-in code: ${code}`, { id: TOAST_ID, duration: 60_000, position: "top-center" });
    }
    if (url.endsWith("/auth/verify")) toast.dismiss(TOAST_ID);
    return response;
  });
}
