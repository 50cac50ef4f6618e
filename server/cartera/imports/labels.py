"""Text that an import writes into notes, and shows as the headers of a vCard file."""

from cartera.imports.schemas import Language

LABELS: dict[Language, dict[str, str]] = {
    "en": {
        "name": "Name",
        "company": "Company",
        "role": "Role",
        "phone": "Phone",
        "fax": "Fax",
        "email": "Email",
        "address": "Address",
        "website": "Website",
        "birthday": "Birthday",
        "nickname": "Nickname",
        "notes": "Notes",
    },
    "es": {
        "name": "Nombre",
        "company": "Empresa",
        "role": "Cargo",
        "phone": "Teléfono",
        "fax": "Fax",
        "email": "Correo",
        "address": "Dirección",
        "website": "Sitio web",
        "birthday": "Cumpleaños",
        "nickname": "Apodo",
        "notes": "Notas",
    },
}
