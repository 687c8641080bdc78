import account from "../server/awning/locales/en/account.json";
import auth from "../server/awning/locales/en/auth.json";
import chat from "../server/awning/locales/en/chat.json";
import checkout from "../server/awning/locales/en/checkout.json";
import common from "../server/awning/locales/en/common.json";
import errors from "../server/awning/locales/en/errors.json";
import inbox from "../server/awning/locales/en/inbox.json";
import location from "../server/awning/locales/en/location.json";
import order from "../server/awning/locales/en/order.json";
import payment from "../server/awning/locales/en/payment.json";
import rating from "../server/awning/locales/en/rating.json";
import shop from "../server/awning/locales/en/shop.json";
import subscription from "../server/awning/locales/en/subscription.json";
import tracking from "../server/awning/locales/en/tracking.json";
import website from "../server/awning/locales/en/website.json";

export const customerStrings = {
  account,
  auth,
  chat,
  checkout,
  common,
  errors,
  inbox,
  location,
  order,
  payment,
  rating,
  shop,
  subscription,
  tracking,
  website,
};
