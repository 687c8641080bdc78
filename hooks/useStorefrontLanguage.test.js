import { waitFor } from "@testing-library/react-native";

import { useStorefrontLanguage } from "./useStorefrontLanguage";
import { renderStorefrontScreen } from "../test/renderStorefrontScreen";
import { buildProfile, buildStorefront } from "../test/storefrontBuilders";

const store = buildStorefront({ defaultLang: "hi", langs: ["hi"] });

function LanguageHost() {
  useStorefrontLanguage();
  return null;
}

it("saves the language to the profile", async () => {
  const updateProfile = jest.fn(({ body }) => buildProfile(body));

  renderStorefrontScreen(LanguageHost, { store, responses: { updateProfile } });

  await waitFor(() => expect(updateProfile).toHaveBeenCalledWith(expect.objectContaining({ body: { lang: "hi" } })));
});
