"""Recognizes the English and Spanish headers of spreadsheets, Google Contacts and Outlook."""

import re
from collections.abc import Sequence

from cartera.imports.schemas import ImportField
from cartera.imports.text import fold_text

HEADER_MAX_LENGTH = 60
OWNER = r"( (de|del|de la))?( (cliente|contacto|empresa|persona))?"
MOBILE_WORD = r"mobile|cell(phone)?|movil|cel(ular)?|whatsapp"
PHONE_WORD = rf"(tele)?phones?|telf?s?|tlf(no)?|tfno|telefonos?|fijo|{MOBILE_WORD}"
FOREIGN_LINE_WORD = r"fax|tty|assistant|asistente|ayudante"

# A header is matched whole, in folded form, against each pattern in turn. Bookkeeping columns
# come first, since "Phone 1 - Type" and "E-mail Display Name" also contain a field's name.
PATTERNS: list[tuple[ImportField, str]] = [
    (
        "ignore",
        r".*( \d+|phone) (type|label)|.*mail (\d )?(type|display name)|tipo de correo.*"
        r"|nombre (de pantalla|para mostrar) (de|del) correo.*|photo|labels|group membership"
        r"|file as|.*(yomi|phonetic).*|initials|iniciales|gender|priority|private|sensitivity"
        r"|genero|prioridad|privado|confidencialidad|caracter",
    ),
    ("firstName", r"(contact )?(first|given) ?name|first|forename"),
    ("firstName", r"primer nombre|nombre de pila|nombres"),
    ("middleName", r"(middle|additional) ?name|segundo nombre"),
    ("lastName", r"(contact )?(last|family) ?name|last|surnames?"),
    ("lastName", r"((primer|segundo|\d\w*) )?apellidos?( (paterno|materno|\d))?"),
    ("clientName", r"(client|customer)s?( ?name)?|(nombre (del? )?)?clientes?"),
    ("clientName", r"nombre comercial|(trade|account) name"),
    ("name", r"((full|display|contact) ?)?names?|contacts?( person)?|person"),
    ("name", r"nombre( completo| y apellidos?)?|apellidos? y nombres?|persona"),
    ("name", r"((nombre|persona) (del? )?)?contactos?"),
    ("company", r"(company|organi[sz]ation|business|firm)( \d)?( ?name)?|org|companies"),
    ("company", r"(nombre (de )?(la )?)?(empresa|compania|organizacion|entidad|negocio)"),
    ("company", r"razon social"),
    ("role", r"(job|organi[sz]ation( \d)?) ?title|role|position|cargo|puesto( de trabajo)?|rol"),
    ("notes", r"notes?|notas?|comments?|comentarios?|observaciones|remarks"),
    ("email", r"(\w+ )?e? ?mails?( ?address)?( ?\d)?( \w+)?"),
    ("email", rf"(direccion (\d )?(del? )?)?(correos?|e ?mail)( electronico| e)?{OWNER}( \w+)?"),
    ("phone", rf"(?!.*({FOREIGN_LINE_WORD}))(\w+ ){{0,3}}({PHONE_WORD})\d?(number)?( \w+){{0,4}}"),
]
COMPILED_PATTERNS = [(field, re.compile(pattern)) for field, pattern in PATTERNS]
PLAIN_NAME_HEADERS = ("name", "nombre")


def fold_header(header: str) -> str:
    return " ".join(re.findall(r"[^\W_]+", fold_text(header)))


def recognize_header(header: str) -> ImportField | None:
    if not header or len(header) > HEADER_MAX_LENGTH:
        return None
    folded_header = fold_header(header)
    matches = (field for field, pattern in COMPILED_PATTERNS if pattern.fullmatch(folded_header))
    return next(matches, None)


def is_mobile_header(header: str | None) -> bool:
    return re.search(rf"\b({MOBILE_WORD})\b", fold_header(header or "")) is not None


def count_recognized_headers(cells: Sequence[str]) -> int:
    return sum(recognize_header(cell) not in (None, "ignore") for cell in cells)


def recognize_headers(headers: dict[int, str]) -> dict[int, ImportField | None]:
    """Recognize each header, and settle those whose meaning depends on the others."""
    fields = {index: recognize_header(header) for index, header in headers.items()}
    found = list(fields.values())
    has_person = any(field in found for field in ("name", "firstName", "lastName"))
    is_spanish_outlook = "telefono del trabajo" in map(fold_header, headers.values())

    for index, field in fields.items():
        folded_header = fold_header(headers[index])
        if field == "name" and folded_header in PLAIN_NAME_HEADERS:
            if "lastName" in found and "firstName" not in found:
                fields[index] = "firstName"
            elif found.count("name") > 1 and "clientName" not in found:
                # Beside "Contact", a plain "Name" is the client's.
                fields[index] = "clientName"
        elif field == "clientName" and "company" in found and not has_person:
            fields[index] = "name"
        elif folded_header == "title" and "role" not in found:
            # Outlook's "Title" is a salutation, and comes with "Job Title".
            fields[index] = "role"
        elif folded_header in ("particular", "particular 2") and is_spanish_outlook:
            fields[index] = "phone"
    return fields
