import FailedRefundsScreen from "./FailedRefundsScreen";
import GatewaySetupScreen from "./GatewaySetupScreen";
import PaymentScreen from "./PaymentScreen";
import PaymentSettingsScreen from "./PaymentSettingsScreen";

export const paymentScreens = {
  PaymentSettings: PaymentSettingsScreen,
  GatewaySetup: GatewaySetupScreen,
  FailedRefunds: FailedRefundsScreen,
};

export const customerPaymentScreens = { Payment: PaymentScreen };
