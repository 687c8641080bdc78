import { useEffect, useEffectEvent } from "react";

import { CONNECTION_ERROR_CODES } from "./useApi";
import { useIsOnline } from "./useIsOnline";
import { useProfile, useUpdateProfile } from "./useProfile";
import { useStoreLanguage } from "../state/language";
import { useStore } from "../state/store";

/** Returns the customer's language in the open store, and saves it to the profile for their emails. */
export function useStorefrontLanguage() {
  const language = useStoreLanguage(useStore());
  const isOnline = useIsOnline();
  const { data: profile } = useProfile();
  const updateProfile = useUpdateProfile({ inlineErrorCodes: CONNECTION_ERROR_CODES });
  const saveLanguage = useEffectEvent((lang) => updateProfile.mutate({ lang }));
  const savedLanguage = profile?.id ? profile.lang : language;

  useEffect(() => {
    if (isOnline && savedLanguage !== language) saveLanguage(language);
  }, [isOnline, savedLanguage, language]);

  return language;
}
