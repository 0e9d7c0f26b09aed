class FakePaymentGateway:
    pass
