"""The templates of every stand-in account. The app cannot send the last three."""

from typing import Any


def define_template(
    name: str, language: str, *components: dict[str, Any], **fields: str
) -> dict[str, Any]:
    defaults = {"status": "APPROVED", "category": "UTILITY", "parameter_format": "POSITIONAL"}
    return {"name": name, "language": language, "components": components, **defaults, **fields}


def define_body(text: str, *examples: str) -> dict[str, Any]:
    return {"type": "BODY", "text": text, "example": {"body_text": [examples]}}


TEMPLATES = [
    define_template(
        "follow_up",
        "en",
        define_body("Hi {{1}}, we have an update on {{2}}. Can we talk?", "Marta", "your project"),
    ),
    define_template(
        "follow_up",
        "es",
        define_body("Hola, {{1}}. Hay novedades sobre {{2}}. ¿Hablamos?", "Marta", "tu proyecto"),
    ),
    define_template(
        "meeting_reminder",
        "en",
        {
            "type": "HEADER",
            "format": "TEXT",
            "text": "See you {{day}}",
            "example": {"header_text_named_params": [{"param_name": "day", "example": "Friday"}]},
        },
        {
            "type": "BODY",
            "text": "Hi {{first_name}}, our meeting starts at {{time}}. Does that still work?",
            "example": {
                "body_text_named_params": [
                    {"param_name": "first_name", "example": "Marta"},
                    {"param_name": "time", "example": "11:00"},
                ]
            },
        },
        {"type": "FOOTER", "text": "Reply here to reach our team."},
        {"type": "BUTTONS", "buttons": [{"type": "QUICK_REPLY", "text": "Confirm"}]},
        parameter_format="NAMED",
    ),
    define_template("hello", "en", define_body("Hello! Is this a good moment to talk?")),
    define_template(
        "catalogue", "en", {"type": "HEADER", "format": "IMAGE"}, define_body("Our new catalogue.")
    ),
    define_template(
        "login_code", "en", define_body("{{1}} is your code.", "123456"), category="AUTHENTICATION"
    ),
    define_template("summer_offer", "en", define_body("Ask about our offer."), status="PENDING"),
]
