from awning.integrations.gateways.interface import Gateway
from awning.integrations.gateways.razorpay import RazorpayGateway
from awning.integrations.gateways.stripe import StripeGateway


def create_gateways() -> dict[str, Gateway]:
    """Return the gateways that a store can connect, by the name that its connection stores."""
    return {"stripe": StripeGateway(), "razorpay": RazorpayGateway()}
