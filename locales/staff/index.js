import account from "./account.json";
import agent from "./agent.json";
import catalog from "./catalog.json";
import chat from "./chat.json";
import customers from "./customers.json";
import delivery from "./delivery.json";
import general from "./general.json";
import marketing from "./marketing.json";
import orders from "./orders.json";
import outlets from "./outlets.json";
import payments from "./payments.json";
import promotions from "./promotions.json";
import reports from "./reports.json";
import settings from "./settings.json";
import setup from "./setup.json";
import subscriptions from "./subscriptions.json";
import website from "./website.json";

const FILES = [
  account,
  agent,
  catalog,
  chat,
  customers,
  delivery,
  general,
  marketing,
  orders,
  outlets,
  payments,
  promotions,
  reports,
  settings,
  setup,
  subscriptions,
  website,
];

// Each file has its own sections, except `errors`, to which any file may add.
export const staffStrings = Object.assign({}, ...FILES, {
  errors: Object.assign({}, ...FILES.map((file) => file.errors)),
});
