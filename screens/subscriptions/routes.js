import PlanEditorScreen from "./PlanEditorScreen";
import PlanScreen from "./PlanScreen";
import PlansScreen from "./PlansScreen";
import SubscribeScreen from "./SubscribeScreen";
import SubscriptionEditorScreen from "./SubscriptionEditorScreen";
import SubscriptionScreen from "./SubscriptionScreen";
import SubscriptionsScreen from "./SubscriptionsScreen";

export const subscriptionPlanScreens = {
  SubscriptionPlans: PlansScreen,
  SubscriptionPlan: PlanScreen,
  SubscriptionPlanEditor: PlanEditorScreen,
};

export const customerSubscriptionScreens = {
  Subscribe: SubscribeScreen,
  Subscriptions: SubscriptionsScreen,
  Subscription: SubscriptionScreen,
  SubscriptionEditor: SubscriptionEditorScreen,
};
