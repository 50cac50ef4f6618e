import re
import unicodedata

# Control characters, and the invisible marks that address books put around a copied value.
INVISIBLE_CHARACTERS = re.compile(
    r"[\x00-\x08\x0b\x0c\x0e-\x1f\u200b\u200e\u200f\u202a-\u202e\u2066-\u2069\ufeff]"
)
ACCENTS = re.compile(r"[\u0300-\u036f]")
# "Faro, S.L." and "Faro SL" are one company.
NAME_PUNCTUATION = str.maketrans({".": None, ",": " ", "’": "'"})


def clean_text(text: str) -> str:
    visible_text = INVISIBLE_CHARACTERS.sub("", text).replace("\r\n", "\n")
    return unicodedata.normalize("NFC", visible_text).strip()


def collapse_whitespace(text: str) -> str:
    return " ".join(text.split())


def fold_text(text: str) -> str:
    """Return the form in which texts that differ in case, accents or spacing are equal."""
    unaccented_text = ACCENTS.sub("", unicodedata.normalize("NFKD", text))
    return collapse_whitespace(unaccented_text.casefold().translate(NAME_PUNCTUATION))
