from typing import Annotated

from email_validator import validate_email
from pydantic import AfterValidator

from cartera.auth.schemas import AccountEmail


def check_mail_address(email: str) -> str:
    """Raise EmailNotValidError unless `email` is one bare address, and so is safe in a header."""
    validate_email(email, check_deliverability=False)
    return email


MailAddress = Annotated[AccountEmail, AfterValidator(check_mail_address)]
