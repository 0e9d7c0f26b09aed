"""Card charges and refunds through the PaymentGateway."""
